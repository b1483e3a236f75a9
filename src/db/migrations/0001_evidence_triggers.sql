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
