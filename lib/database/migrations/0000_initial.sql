CREATE TABLE `daily_activity` (
	`date` text PRIMARY KEY NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`sensor_steps` integer NOT NULL,
	`health_steps` integer NOT NULL,
	`steps` integer NOT NULL,
	`distance_m` real NOT NULL,
	`kcal` real NOT NULL,
	`active_min` integer NOT NULL,
	`source` text NOT NULL,
	`goal_celebrated` integer NOT NULL,
	`step_goal` integer NOT NULL,
	`distance_goal_m` real NOT NULL,
	`calorie_goal` integer NOT NULL,
	`water_goal_ml` real NOT NULL,
	`height_cm` real NOT NULL,
	`weight_kg` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hourly_steps` (
	`start_ms` integer PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`sensor_steps` integer NOT NULL,
	`health_steps` integer NOT NULL,
	FOREIGN KEY (`date`) REFERENCES `daily_activity`(`date`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `hourly_steps_date` ON `hourly_steps` (`date`);--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium_expires_at_ms` integer
);
--> statement-breakpoint
CREATE TABLE `plan_credits` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`granted_at_ms` integer NOT NULL,
	`spent_at_ms` integer
);
--> statement-breakpoint
CREATE INDEX `plan_credits_spent_granted` ON `plan_credits` (`spent_at_ms`,`granted_at_ms`);--> statement-breakpoint
CREATE TABLE `installations` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plan_days` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`day_number` integer NOT NULL,
	`theme` text NOT NULL,
	`status` text NOT NULL,
	`walk_id` text,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plan_days_plan_day` ON `plan_days` (`plan_id`,`day_number`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at_ms` integer NOT NULL,
	`goal` text NOT NULL,
	`level` integer NOT NULL,
	`week_index` integer NOT NULL,
	`unlocked_by` text NOT NULL,
	`status` text NOT NULL,
	`previous_done_day_count` integer,
	`completion_celebrated` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plans_week_index` ON `plans` (`week_index`);--> statement-breakpoint
CREATE TABLE `segments` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_day_id` text NOT NULL,
	`kind` text NOT NULL,
	`order` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`target_pace_sec_per_km` integer NOT NULL,
	`cue` text NOT NULL,
	FOREIGN KEY (`plan_day_id`) REFERENCES `plan_days`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `segments_plan_day` ON `segments` (`plan_day_id`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`units` text NOT NULL,
	`height_cm` real NOT NULL,
	`weight_kg` real NOT NULL,
	`birth_year` integer NOT NULL,
	`sex` text NOT NULL,
	`step_goal` integer NOT NULL,
	`water_goal_ml` real NOT NULL,
	`distance_goal_m` real NOT NULL,
	`calorie_goal` integer NOT NULL,
	`tracking_paused` integer NOT NULL,
	`widget_style` text NOT NULL,
	`motion_permission` text NOT NULL,
	`health_permission` text NOT NULL,
	`notification_permission` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`enabled` integer NOT NULL,
	`time` text NOT NULL,
	`end_time` text,
	`interval_min` integer,
	`weekday` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reminders_kind_unique` ON `reminders` (`kind`);--> statement-breakpoint
CREATE TABLE `segment_skips` (
	`walk_id` text NOT NULL,
	`segment_id` text NOT NULL,
	`active_sec` integer NOT NULL,
	PRIMARY KEY(`walk_id`, `segment_id`),
	FOREIGN KEY (`walk_id`) REFERENCES `walks`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`segment_id`) REFERENCES `segments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `route_points` (
	`walk_id` text NOT NULL,
	`timestamp_ms` integer NOT NULL,
	`section_index` integer NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`accuracy_m` real NOT NULL,
	PRIMARY KEY(`walk_id`, `timestamp_ms`),
	FOREIGN KEY (`walk_id`) REFERENCES `walks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `walk_intervals` (
	`walk_id` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`is_map_on` integer NOT NULL,
	`live_distance_m` real NOT NULL,
	PRIMARY KEY(`walk_id`, `start_ms`),
	FOREIGN KEY (`walk_id`) REFERENCES `walks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `walk_steps` (
	`walk_id` text NOT NULL,
	`source` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`steps` real NOT NULL,
	PRIMARY KEY(`walk_id`, `source`, `start_ms`),
	FOREIGN KEY (`walk_id`) REFERENCES `walks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `walks` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer NOT NULL,
	`type` text NOT NULL,
	`plan_day_id` text,
	`distance_m` real NOT NULL,
	`duration_sec` integer NOT NULL,
	`steps` integer NOT NULL,
	`kcal` real NOT NULL,
	`skipped_segment_ids` text NOT NULL,
	`status` text NOT NULL,
	`thumbnail_route` text DEFAULT '[]' NOT NULL,
	`is_map_on` integer DEFAULT true NOT NULL,
	`height_cm` real NOT NULL,
	`weight_kg` real NOT NULL,
	`previous_stride_m` real,
	`learned_stride_m` real,
	`has_pending_steps` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`plan_day_id`) REFERENCES `plan_days`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `walks_status_started` ON `walks` (`status`,`started_at_ms`);--> statement-breakpoint
CREATE INDEX `walks_status_type_started` ON `walks` (`status`,`type`,`started_at_ms`,`distance_m`,`duration_sec`);--> statement-breakpoint
CREATE INDEX `walks_plan_day` ON `walks` (`plan_day_id`);--> statement-breakpoint
CREATE INDEX `walks_pending_steps` ON `walks` (`has_pending_steps`);--> statement-breakpoint
CREATE TABLE `water_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`at_ms` integer NOT NULL,
	`date` text NOT NULL,
	`ml` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `water_entries_date` ON `water_entries` (`date`,`at_ms`);--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kg` real NOT NULL,
	`bmi` real NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `weight_entries_date_unique` ON `weight_entries` (`date`);