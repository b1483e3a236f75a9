CREATE VIEW `current_search_texts` AS
  SELECT `id` AS `customer_id`, `search_text` || char(10) || coalesce((
    SELECT group_concat(`vehicles`.`search_text`, char(10)) FROM `vehicles` WHERE `vehicles`.`customer_id` = `customers`.`id`
  ), '') AS `search_text`
  FROM `customers`;
--> statement-breakpoint
INSERT INTO `customer_search_texts` SELECT * FROM `current_search_texts`;
--> statement-breakpoint
CREATE TRIGGER `customers_search_insert` AFTER INSERT ON `customers`
BEGIN
  DELETE FROM `customer_search_texts` WHERE `customer_id` = NEW.`id`;
  INSERT INTO `customer_search_texts` SELECT * FROM `current_search_texts` WHERE `customer_id` = NEW.`id`;
END;
--> statement-breakpoint
CREATE TRIGGER `customers_search_update` AFTER UPDATE OF `search_text` ON `customers`
BEGIN
  DELETE FROM `customer_search_texts` WHERE `customer_id` = NEW.`id`;
  INSERT INTO `customer_search_texts` SELECT * FROM `current_search_texts` WHERE `customer_id` = NEW.`id`;
END;
--> statement-breakpoint
CREATE TRIGGER `vehicles_search_insert` AFTER INSERT ON `vehicles`
BEGIN
  DELETE FROM `customer_search_texts` WHERE `customer_id` = NEW.`customer_id`;
  INSERT INTO `customer_search_texts` SELECT * FROM `current_search_texts` WHERE `customer_id` = NEW.`customer_id`;
END;
--> statement-breakpoint
CREATE TRIGGER `vehicles_search_update` AFTER UPDATE OF `search_text`, `customer_id` ON `vehicles`
BEGIN
  DELETE FROM `customer_search_texts` WHERE `customer_id` IN (OLD.`customer_id`, NEW.`customer_id`);
  INSERT INTO `customer_search_texts` SELECT * FROM `current_search_texts` WHERE `customer_id` IN (OLD.`customer_id`, NEW.`customer_id`);
END;
