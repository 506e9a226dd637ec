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
ALTER TABLE `dialogue_files` ADD `cursor` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `state_globals` ADD `shortcut` integer DEFAULT false NOT NULL;