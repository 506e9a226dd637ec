CREATE TABLE `characters` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`color_hex` text NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `character_name_in_project` ON `characters` (`project_id`,`name`);--> statement-breakpoint
CREATE TABLE `dialogue_files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`source_path` text,
	`synced_hash` text,
	`line_count` integer NOT NULL,
	`error_count` integer NOT NULL,
	`warning_count` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `file_name_in_project` ON `dialogue_files` (`project_id`,`name`);--> statement-breakpoint
CREATE TABLE `state_globals` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`autoload_name` text NOT NULL,
	`language` text NOT NULL,
	`synced_hash` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `globals_of_project` ON `state_globals` (`project_id`);--> statement-breakpoint
CREATE TABLE `state_members` (
	`id` text PRIMARY KEY NOT NULL,
	`global_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`params` text NOT NULL,
	`default_value` text,
	`doc` text NOT NULL,
	FOREIGN KEY (`global_id`) REFERENCES `state_globals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `member_name_in_global` ON `state_members` (`global_id`,`name`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`addon_version` integer NOT NULL,
	`folder_uri` text,
	`folder_name` text,
	`folder_last_saved` integer,
	`last_opened_file_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
