-- An outer upsert or OR clause overrides a trigger's conflict policy, so no statement here can conflict.
CREATE TRIGGER `invoices_insert_invalidate_balance` AFTER INSERT ON `invoices`
BEGIN
  DELETE FROM `invoice_balances` WHERE `invoice_id` = NEW.`id`;
  INSERT INTO `invoice_balances` (`invoice_id`, `job_id`, `created_at`) VALUES (NEW.`id`, NEW.`job_id`, NEW.`created_at`);
END;
--> statement-breakpoint
CREATE TRIGGER `invoices_update_invalidate_balance` AFTER UPDATE ON `invoices`
BEGIN
  DELETE FROM `invoice_balances` WHERE `invoice_id` = OLD.`id`;
  INSERT INTO `invoice_balances` (`invoice_id`, `job_id`, `created_at`) VALUES (NEW.`id`, NEW.`job_id`, NEW.`created_at`);
END;
--> statement-breakpoint
CREATE TRIGGER `jobs_update_invalidate_balance` AFTER UPDATE ON `jobs`
BEGIN
  UPDATE `invoice_balances` SET `state` = 'stale' WHERE `job_id` = NEW.`id` AND `state` <> 'stale';
END;
--> statement-breakpoint
CREATE TRIGGER `job_lines_insert_invalidate_balance` AFTER INSERT ON `job_lines`
BEGIN
  UPDATE `invoice_balances` SET `state` = 'stale' WHERE `job_id` = NEW.`job_id` AND `state` <> 'stale';
END;
--> statement-breakpoint
CREATE TRIGGER `job_lines_update_invalidate_balance` AFTER UPDATE ON `job_lines`
BEGIN
  UPDATE `invoice_balances` SET `state` = 'stale' WHERE `job_id` IN (OLD.`job_id`, NEW.`job_id`) AND `state` <> 'stale';
END;
--> statement-breakpoint
CREATE TRIGGER `payments_insert_invalidate_balance` AFTER INSERT ON `payments`
BEGIN
  UPDATE `invoice_balances` SET `state` = 'stale' WHERE `invoice_id` = NEW.`invoice_id` AND `state` <> 'stale';
END;
--> statement-breakpoint
CREATE TRIGGER `payments_update_invalidate_balance` AFTER UPDATE ON `payments`
BEGIN
  UPDATE `invoice_balances` SET `state` = 'stale' WHERE `invoice_id` IN (OLD.`invoice_id`, NEW.`invoice_id`) AND `state` <> 'stale';
END;
--> statement-breakpoint
-- A signature makes a job that another device deleted visible again, and its invoice with it.
CREATE TRIGGER `report_snapshots_insert_invalidate_balance` AFTER INSERT ON `report_snapshots`
BEGIN
  UPDATE `invoice_balances` SET `state` = 'stale' WHERE `job_id` = NEW.`job_id` AND `state` <> 'stale';
END;
--> statement-breakpoint
CREATE TRIGGER `job_events_insert_invalidate_balance` AFTER INSERT ON `job_events`
BEGIN
  UPDATE `invoice_balances` SET `state` = 'stale' WHERE `job_id` = NEW.`job_id` AND `state` <> 'stale';
END;
--> statement-breakpoint
CREATE TRIGGER `job_events_update_invalidate_balance` AFTER UPDATE ON `job_events`
BEGIN
  UPDATE `invoice_balances` SET `state` = 'stale' WHERE `job_id` = NEW.`job_id` AND `state` <> 'stale';
END;
