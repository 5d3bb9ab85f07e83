CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`title_id` text NOT NULL,
	`locator_range` text NOT NULL,
	`quote` text NOT NULL,
	`note` text,
	`colour` text NOT NULL,
	`label` text DEFAULT '' NOT NULL,
	`progress` real,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`pending_change_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `annotations_title_id` ON `annotations` (`title_id`);--> statement-breakpoint
CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`title_id` text NOT NULL,
	`locator` text NOT NULL,
	`label` text DEFAULT '' NOT NULL,
	`progress` real,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`pending_change_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bookmarks_title_id` ON `bookmarks` (`title_id`);--> statement-breakpoint
CREATE TABLE `borrowed_titles` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_downloads` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`title_id` text NOT NULL,
	`local_path` text NOT NULL,
	`format` text NOT NULL,
	`file_version` text NOT NULL,
	`size` integer NOT NULL,
	`text_size` integer,
	`is_paused` integer DEFAULT false NOT NULL,
	`allow_cellular` integer DEFAULT false NOT NULL,
	`downloaded_at` text
);
--> statement-breakpoint
CREATE TABLE `properties` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `reading_states` (
	`title_id` text PRIMARY KEY NOT NULL,
	`locator` text,
	`progress` real,
	`max_progress` real,
	`updated_at` text,
	`font_size` integer,
	`font_family` text,
	`mode` text,
	`line_spacing` text,
	`page_theme` text,
	`settings_updated_at` text,
	`pending_change_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_responses` (
	`query_hash` text PRIMARY KEY NOT NULL,
	`saved_at` integer NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shown_notifications` (
	`id` text PRIMARY KEY NOT NULL
);
