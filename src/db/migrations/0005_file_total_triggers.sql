INSERT INTO `file_totals` (`byte_size`) SELECT coalesce(sum(`byte_size`), 0) FROM `files` WHERE `deleted_at` IS NULL;
--> statement-breakpoint
CREATE TRIGGER `files_total_insert` AFTER INSERT ON `files` WHEN NEW.`deleted_at` IS NULL
BEGIN
  UPDATE `file_totals` SET `byte_size` = `byte_size` + NEW.`byte_size`;
END;
--> statement-breakpoint
-- A deletion is an update too: it leaves a tombstone.
CREATE TRIGGER `files_total_update` AFTER UPDATE ON `files`
BEGIN
  UPDATE `file_totals` SET `byte_size` = `byte_size`
    - iif(OLD.`deleted_at` IS NULL, OLD.`byte_size`, 0)
    + iif(NEW.`deleted_at` IS NULL, NEW.`byte_size`, 0);
END;
