CREATE TABLE `imported_files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`fields` text,
	`text_hash` text,
	`ignores` text NOT NULL,
	`replaced_text` text,
	FOREIGN KEY (`project_id`) REFERENCES `last_imports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `imported_files_of_project` ON `imported_files` (`project_id`);--> statement-breakpoint
CREATE TABLE `last_imports` (
	`id` text PRIMARY KEY NOT NULL,
	`project` text NOT NULL,
	`is_rebased` integer NOT NULL,
	`game_read_at` integer,
	`game_learnt` text,
	FOREIGN KEY (`id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
-- Version 2 took every pathless `act_2` beside an `act` for a second version. One stays so if the two came with the
-- same text, or if three of eight samples of its text stand in the other.
UPDATE `dialogue_files` AS `file` SET `is_spare` = false
WHERE `is_spare` AND `synced_hash` IS NOT NULL AND NOT EXISTS (
	SELECT 1 FROM `dialogue_files` AS `first`
	WHERE `first`.`project_id` = `file`.`project_id`
		AND lower(`first`.`name`) || '_' = lower(rtrim(`file`.`name`, '0123456789'))
		AND (`first`.`synced_hash` = `file`.`synced_hash` OR 3 <= (
			SELECT count(*) FROM (VALUES (1), (2), (3), (4), (5), (6), (7), (8))
			WHERE instr(`first`.`content`, substr(`file`.`content`, 1 + max(0, length(`file`.`content`) - 24) * `column1` / 9, 24))
		))
);--> statement-breakpoint
-- Rebuilt rather than altered, so that `content` stays the last column.
CREATE TABLE `new_dialogue_files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`source_path` text,
	`real_name` text,
	`uid` text,
	`synced_hash` text,
	`shared_hash` text,
	`taken_hash` text,
	`seen_texts` text DEFAULT '[]' NOT NULL,
	`is_spare` integer DEFAULT false NOT NULL,
	`line_count` integer NOT NULL,
	`error_count` integer NOT NULL,
	`warning_count` integer NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`updated_at` integer NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
-- In a project that has been saved to a folder, any file's last text may be the writer's.
INSERT INTO `new_dialogue_files`
SELECT `id`, `project_id`, `name`, `source_path`, NULL, NULL, `synced_hash`, `shared_hash`,
	CASE WHEN `project_id` IN (SELECT `id` FROM `projects` WHERE `folder_last_saved` IS NULL) THEN `synced_hash` END,
	'[]', `is_spare`, `line_count`, `error_count`, `warning_count`, `cursor`, `updated_at`, `content`
FROM `dialogue_files` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `dialogue_files`;--> statement-breakpoint
ALTER TABLE `new_dialogue_files` RENAME TO `dialogue_files`;--> statement-breakpoint
CREATE UNIQUE INDEX `file_name_in_project` ON `dialogue_files` (`project_id`,`name`);--> statement-breakpoint
ALTER TABLE `projects` ADD `game_name` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `stub_hashes` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `last_import_at` integer;--> statement-breakpoint
UPDATE `projects` SET `stub_hashes` = coalesce((
	SELECT '["' || group_concat(`synced_hash`, '","') || '"]' FROM `state_globals` WHERE `project_id` = `projects`.`id`
), '[]');--> statement-breakpoint
ALTER TABLE `state_globals` DROP COLUMN `synced_hash`;