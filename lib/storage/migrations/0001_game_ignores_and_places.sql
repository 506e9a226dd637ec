CREATE TABLE `games` (
	`id` text PRIMARY KEY NOT NULL,
	`read_at` integer NOT NULL,
	`learnt` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `ignored_warnings` (
	`id` text PRIMARY KEY NOT NULL,
	`file_id` text NOT NULL,
	`check_name` text NOT NULL,
	`subject` text NOT NULL,
	`line_text` text NOT NULL,
	`line` integer NOT NULL,
	FOREIGN KEY (`file_id`) REFERENCES `dialogue_files`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `ignores_of_file` ON `ignored_warnings` (`file_id`);--> statement-breakpoint
-- Rebuilt rather than altered, so that `content` stays the last column.
CREATE TABLE `new_dialogue_files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`source_path` text,
	`synced_hash` text,
	`shared_hash` text,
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
-- Release 1 took a second zip's files in as `name_2`, with no path. Those are spares.
INSERT INTO `new_dialogue_files`
SELECT `id`, `project_id`, `name`, `source_path`, `synced_hash`, NULL,
	`source_path` IS NULL AND `synced_hash` IS NOT NULL AND `name` GLOB '*[0-9]'
		AND `project_id` || '/' || lower(rtrim(`name`, '0123456789')) IN (
			SELECT `project_id` || '/' || lower(`name`) || '_' FROM `dialogue_files` WHERE `source_path` IS NOT NULL
		),
	`line_count`, `error_count`, `warning_count`, 0, `updated_at`, `content`
FROM `dialogue_files` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `dialogue_files`;--> statement-breakpoint
ALTER TABLE `new_dialogue_files` RENAME TO `dialogue_files`;--> statement-breakpoint
CREATE UNIQUE INDEX `file_name_in_project` ON `dialogue_files` (`project_id`,`name`);--> statement-breakpoint
ALTER TABLE `state_globals` ADD `shortcut` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `folder_alignment` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `is_rooted` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `left_behind` text DEFAULT '[]' NOT NULL;