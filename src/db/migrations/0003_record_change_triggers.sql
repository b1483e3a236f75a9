-- Keeps the latest change of each synced record. Casting a revision yields its leading timestamp.
CREATE TRIGGER `packages_log_insert` AFTER INSERT ON `packages` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('packages', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `packages_log_update` AFTER UPDATE OF `revision` ON `packages` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'packages';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('packages', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `add_ons_log_insert` AFTER INSERT ON `add_ons` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('add_ons', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `add_ons_log_update` AFTER UPDATE OF `revision` ON `add_ons` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'add_ons';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('add_ons', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `customers_log_insert` AFTER INSERT ON `customers` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('customers', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `customers_log_update` AFTER UPDATE OF `revision` ON `customers` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'customers';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('customers', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `vehicles_log_insert` AFTER INSERT ON `vehicles` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('vehicles', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `vehicles_log_update` AFTER UPDATE OF `revision` ON `vehicles` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'vehicles';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('vehicles', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `reminder_texts_log_insert` AFTER INSERT ON `reminder_texts` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('reminder_texts', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `reminder_texts_log_update` AFTER UPDATE OF `revision` ON `reminder_texts` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'reminder_texts';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('reminder_texts', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `files_log_insert` AFTER INSERT ON `files` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('files', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `files_log_update` AFTER UPDATE OF `revision` ON `files` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'files';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('files', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `settings_log_insert` AFTER INSERT ON `settings` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('settings', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `settings_log_update` AFTER UPDATE OF `revision` ON `settings` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'settings';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('settings', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `quotes_log_insert` AFTER INSERT ON `quotes` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('quotes', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `quotes_log_update` AFTER UPDATE OF `revision` ON `quotes` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'quotes';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('quotes', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `quote_lines_log_insert` AFTER INSERT ON `quote_lines` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('quote_lines', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `quote_lines_log_update` AFTER UPDATE OF `revision` ON `quote_lines` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'quote_lines';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('quote_lines', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `jobs_log_insert` AFTER INSERT ON `jobs` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('jobs', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `jobs_log_update` AFTER UPDATE OF `revision` ON `jobs` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'jobs';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('jobs', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `job_lines_log_insert` AFTER INSERT ON `job_lines` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('job_lines', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `job_lines_log_update` AFTER UPDATE OF `revision` ON `job_lines` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'job_lines';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('job_lines', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `job_events_log_insert` AFTER INSERT ON `job_events` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('job_events', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `job_events_log_update` AFTER UPDATE OF `revision` ON `job_events` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'job_events';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('job_events', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `invoices_log_insert` AFTER INSERT ON `invoices` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('invoices', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `invoices_log_update` AFTER UPDATE OF `revision` ON `invoices` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'invoices';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('invoices', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `invoice_numbers_log_insert` AFTER INSERT ON `invoice_numbers` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('invoice_numbers', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `invoice_numbers_log_update` AFTER UPDATE OF `revision` ON `invoice_numbers` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'invoice_numbers';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('invoice_numbers', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `payments_log_insert` AFTER INSERT ON `payments` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('payments', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `payments_log_update` AFTER UPDATE OF `revision` ON `payments` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'payments';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('payments', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `reports_log_insert` AFTER INSERT ON `reports` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('reports', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `reports_log_update` AFTER UPDATE OF `revision` ON `reports` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'reports';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('reports', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `photos_log_insert` AFTER INSERT ON `photos` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('photos', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `photos_log_update` AFTER UPDATE OF `revision` ON `photos` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'photos';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('photos', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `damage_marks_log_insert` AFTER INSERT ON `damage_marks` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('damage_marks', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `damage_marks_log_update` AFTER UPDATE OF `revision` ON `damage_marks` BEGIN
  DELETE FROM `record_changes` WHERE `record_id` = NEW.`id` AND `table_name` = 'damage_marks';
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('damage_marks', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `report_snapshots_log_insert` AFTER INSERT ON `report_snapshots` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('report_snapshots', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
--> statement-breakpoint
CREATE TRIGGER `addenda_log_insert` AFTER INSERT ON `addenda` BEGIN
  INSERT INTO `record_changes` (`table_name`, `record_id`, `changed_at`) VALUES ('addenda', NEW.`id`, CAST(NEW.`revision` AS integer));
END;
