-- Each trigger deletes before it inserts, so it needs no conflict clause, which the outer statement's would override.
CREATE TRIGGER `job_events_index_insert` AFTER INSERT ON `job_events`
BEGIN
  DELETE FROM `jobs_in_progress` WHERE `job_id` = NEW.`job_id`;
  INSERT INTO `jobs_in_progress` (`job_id`)
    SELECT `job_id` FROM `job_events`
    WHERE `job_id` = NEW.`job_id` AND `deleted_at` IS NULL
    GROUP BY `job_id`
    HAVING max(`status` = 'inProgress') AND NOT max(`status` IN ('cancelled', 'completed'));
END;
--> statement-breakpoint
CREATE TRIGGER `job_events_index_update` AFTER UPDATE ON `job_events`
BEGIN
  DELETE FROM `jobs_in_progress` WHERE `job_id` IN (OLD.`job_id`, NEW.`job_id`);
  INSERT INTO `jobs_in_progress` (`job_id`)
    SELECT `job_id` FROM `job_events`
    WHERE `job_id` IN (OLD.`job_id`, NEW.`job_id`) AND `deleted_at` IS NULL
    GROUP BY `job_id`
    HAVING max(`status` = 'inProgress') AND NOT max(`status` IN ('cancelled', 'completed'));
END;
