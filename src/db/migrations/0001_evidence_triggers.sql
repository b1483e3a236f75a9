CREATE TRIGGER `report_snapshots_refuse_update` BEFORE UPDATE ON `report_snapshots`
BEGIN
  SELECT RAISE(ABORT, 'report_snapshots is insert-only');
END;
--> statement-breakpoint
CREATE TRIGGER `report_snapshots_refuse_delete` BEFORE DELETE ON `report_snapshots`
BEGIN
  SELECT RAISE(ABORT, 'report_snapshots is insert-only');
END;
--> statement-breakpoint
CREATE TRIGGER `addenda_refuse_update` BEFORE UPDATE ON `addenda`
BEGIN
  SELECT RAISE(ABORT, 'addenda is insert-only');
END;
--> statement-breakpoint
CREATE TRIGGER `addenda_refuse_delete` BEFORE DELETE ON `addenda`
BEGIN
  SELECT RAISE(ABORT, 'addenda is insert-only');
END;
--> statement-breakpoint
-- INSERT OR REPLACE deletes the existing row without running its delete trigger.
CREATE TRIGGER `report_snapshots_ignore_replace` BEFORE INSERT ON `report_snapshots`
WHEN EXISTS (SELECT 1 FROM `report_snapshots` WHERE `id` = NEW.`id`)
BEGIN
  SELECT RAISE(IGNORE);
END;
--> statement-breakpoint
CREATE TRIGGER `addenda_ignore_replace` BEFORE INSERT ON `addenda`
WHEN EXISTS (SELECT 1 FROM `addenda` WHERE `id` = NEW.`id`)
BEGIN
  SELECT RAISE(IGNORE);
END;
