CREATE TABLE `calendar_links` (
	`job_id` text PRIMARY KEY NOT NULL,
	`calendar_id` text NOT NULL,
	`event_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `calendar_links_end` ON `calendar_links` (`end_at`);--> statement-breakpoint
CREATE TABLE `add_ons` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`price_cents` integer NOT NULL,
	`position` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `packages` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`price_cents_by_size` text NOT NULL,
	`duration_minutes` integer NOT NULL,
	`position` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customer_search_texts` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customer_search_texts_order` ON `customer_search_texts` (`search_text`,`customer_id`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`address` text NOT NULL,
	`notes` text NOT NULL,
	`return_interval_days` integer,
	`imported_last_visit_on` text,
	`search_text` text NOT NULL,
	`archived_at` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customers_search_text` ON `customers` (`search_text`,`id`);--> statement-breakpoint
CREATE INDEX `customers_phone` ON `customers` (`phone`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`customer_id` text NOT NULL,
	`year` integer,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`color` text NOT NULL,
	`plate` text NOT NULL,
	`vin` text NOT NULL,
	`size` text NOT NULL,
	`search_text` text NOT NULL,
	`archived_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `vehicles_customer` ON `vehicles` (`customer_id`);--> statement-breakpoint
CREATE TABLE `addenda` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`report_id` text NOT NULL,
	`text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `addenda_report` ON `addenda` (`report_id`);--> statement-breakpoint
CREATE TABLE `report_snapshots` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`report_id` text NOT NULL,
	`job_id` text NOT NULL,
	`phase` text NOT NULL,
	`content` text NOT NULL,
	`code` text NOT NULL,
	`check_in_digest` text,
	`counted_month` text,
	`signed_at` integer NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `report_snapshots_report` ON `report_snapshots` (`report_id`);--> statement-breakpoint
CREATE INDEX `report_snapshots_job` ON `report_snapshots` (`job_id`);--> statement-breakpoint
CREATE INDEX `report_snapshots_code` ON `report_snapshots` (`code`);--> statement-breakpoint
CREATE INDEX `report_snapshots_counted_month` ON `report_snapshots` (`counted_month`,`job_id`);--> statement-breakpoint
CREATE TABLE `file_checksums` (
	`file_id` text PRIMARY KEY NOT NULL,
	`crc32` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `files` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`path` text NOT NULL,
	`byte_size` integer NOT NULL,
	`sha256` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `file_totals` (
	`byte_size` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoice_balances` (
	`invoice_id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`state` text DEFAULT 'stale' NOT NULL,
	`customer_id` text DEFAULT '' NOT NULL,
	`balance_cents` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoice_balances_job` ON `invoice_balances` (`job_id`);--> statement-breakpoint
CREATE INDEX `invoice_balances_state` ON `invoice_balances` (`state`,`created_at`,`invoice_id`,`customer_id`);--> statement-breakpoint
CREATE TABLE `invoice_numbers` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`invoice_id` text NOT NULL,
	`prefix` text NOT NULL,
	`sequence` integer NOT NULL,
	`issued_at` integer NOT NULL,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `invoice_numbers_invoice` ON `invoice_numbers` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `invoice_numbers_sequence` ON `invoice_numbers` (`sequence`,`prefix`);--> statement-breakpoint
CREATE INDEX `invoice_numbers_prefix` ON `invoice_numbers` (`prefix`);--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`job_id` text NOT NULL,
	`deposit_cents` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `invoices_job` ON `invoices` (`job_id`);--> statement-breakpoint
CREATE INDEX `invoices_created` ON `invoices` (`created_at`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`invoice_id` text NOT NULL,
	`cents` integer NOT NULL,
	`tip_cents` integer NOT NULL,
	`method` text NOT NULL,
	`is_deposit` integer NOT NULL,
	`paid_on` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `payments_invoice` ON `payments` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `payments_paid_on` ON `payments` (`paid_on`);--> statement-breakpoint
CREATE TABLE `job_events` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`job_id` text NOT NULL,
	`status` text NOT NULL,
	`occurred_at` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `job_events_job` ON `job_events` (`job_id`,`status`,`deleted_at`);--> statement-breakpoint
CREATE TABLE `job_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`job_id` text NOT NULL,
	`kind` text NOT NULL,
	`label` text NOT NULL,
	`cents` integer NOT NULL,
	`catalog_item_id` text,
	`position` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `job_lines_job` ON `job_lines` (`job_id`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`quote_id` text,
	`customer_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`address` text NOT NULL,
	`notes` text NOT NULL,
	`tax_rate_milli_percent` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `jobs_start` ON `jobs` (`start_at`);--> statement-breakpoint
CREATE INDEX `jobs_customer` ON `jobs` (`customer_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `jobs_vehicle` ON `jobs` (`vehicle_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `jobs_quote` ON `jobs` (`quote_id`);--> statement-breakpoint
CREATE TABLE `jobs_in_progress` (
	`job_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quote_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`quote_id` text NOT NULL,
	`kind` text NOT NULL,
	`label` text NOT NULL,
	`cents` integer NOT NULL,
	`catalog_item_id` text,
	`position` integer NOT NULL,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `quote_lines_quote` ON `quote_lines` (`quote_id`);--> statement-breakpoint
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`customer_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`status` text NOT NULL,
	`tax_rate_milli_percent` integer NOT NULL,
	`duration_minutes` integer NOT NULL,
	`approval_signature_file_id` text,
	`approved_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`approval_signature_file_id`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `quotes_customer` ON `quotes` (`customer_id`);--> statement-breakpoint
CREATE INDEX `quotes_vehicle` ON `quotes` (`vehicle_id`);--> statement-breakpoint
CREATE INDEX `quotes_open_first` ON `quotes` ((status <> 'booked' and status <> 'declined'),`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `reminder_texts` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`customer_id` text NOT NULL,
	`texted_at` integer NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `reminder_texts_customer` ON `reminder_texts` (`customer_id`);--> statement-breakpoint
CREATE TABLE `damage_marks` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`report_id` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`type` text NOT NULL,
	`is_interior` integer NOT NULL,
	`note` text NOT NULL,
	`closeup_photo_id` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`closeup_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `damage_marks_report` ON `damage_marks` (`report_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`report_id` text NOT NULL,
	`phase` text NOT NULL,
	`angle` integer,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` integer NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `photos_report` ON `photos` (`report_id`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`job_id` text NOT NULL,
	`has_personal_items` integer NOT NULL,
	`personal_items_note` text NOT NULL,
	`has_warning_lights` integer NOT NULL,
	`warning_lights_note` text NOT NULL,
	`odometer_miles` integer,
	`fuel_percent` integer,
	`wizard_step` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `reports_job` ON `reports` (`job_id`);--> statement-breakpoint
CREATE TABLE `local_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`deleted_at` integer,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`changed_at` integer NOT NULL,
	`source` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `record_changes_record` ON `record_changes` (`record_id`,`table_name`);--> statement-breakpoint
CREATE INDEX `record_changes_table` ON `record_changes` (`table_name`,`sequence`);--> statement-breakpoint
CREATE INDEX `record_changes_local` ON `record_changes` (`sequence`,`changed_at`) WHERE source is null;--> statement-breakpoint
CREATE TABLE `sync_files` (
	`file_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`stream_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`first_seen_at` integer NOT NULL
);
