CREATE TABLE `app_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`unit` text NOT NULL,
	`language` text NOT NULL,
	`theme` text NOT NULL,
	`start_threshold_kmh` real NOT NULL,
	`rollout_ft` integer NOT NULL,
	`smoothing` integer NOT NULL,
	`active_vehicle_id` text,
	`active_range_id` text,
	`is_phone_gps_preferred` integer NOT NULL,
	`is_sound_enabled` integer NOT NULL,
	`is_auto_rearm_enabled` integer NOT NULL,
	`is_safety_notice_accepted` integer NOT NULL,
	FOREIGN KEY (`active_vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`active_range_id`) REFERENCES `range_presets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `ntrip_configs` (
	`sensor_id` text PRIMARY KEY NOT NULL,
	`host` text NOT NULL,
	`port` integer NOT NULL,
	`mountpoint` text NOT NULL,
	`username` text,
	`enabled` integer NOT NULL,
	`is_position_upload_enabled` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`sensor_id`) REFERENCES `sensors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `range_presets` (
	`id` text PRIMARY KEY NOT NULL,
	`from_speed` real NOT NULL,
	`to_speed` real NOT NULL,
	`unit` text NOT NULL,
	`direction` text NOT NULL,
	`label` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `run_groups` (
	`vehicle_id` text NOT NULL,
	`from_speed` real NOT NULL,
	`to_speed` real NOT NULL,
	`unit` text NOT NULL,
	`rollout_ft` integer NOT NULL,
	`run_count` integer NOT NULL,
	`best_run_id` text,
	PRIMARY KEY(`vehicle_id`, `from_speed`, `to_speed`, `unit`, `rollout_ft`)
);
--> statement-breakpoint
CREATE INDEX `run_groups_by_best_run` ON `run_groups` (`best_run_id`);--> statement-breakpoint
CREATE TABLE `run_traces` (
	`run_id` text PRIMARY KEY NOT NULL,
	`points` text NOT NULL,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`name` text,
	`note` text,
	`from_speed` real NOT NULL,
	`to_speed` real NOT NULL,
	`unit` text NOT NULL,
	`direction` text NOT NULL,
	`source` text NOT NULL,
	`started_at` text NOT NULL,
	`status` text NOT NULL,
	`abort_reason` text,
	`duration_ms` integer NOT NULL,
	`uncertainty_ms` integer,
	`distance_m` real NOT NULL,
	`peak_g` real NOT NULL,
	`accuracy_cm` real,
	`fix_type` text,
	`quality_flags` text NOT NULL,
	`rollout_ft` integer NOT NULL,
	`smoothing` integer NOT NULL,
	`sample_count` integer NOT NULL,
	`sample_rate_hz` real NOT NULL,
	`is_accelerometer_used` integer NOT NULL,
	`sparkline` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `runs_by_date` ON `runs` (`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `runs_by_vehicle` ON `runs` (`vehicle_id`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `runs_by_range` ON `runs` (`from_speed`,`to_speed`,`unit`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `runs_by_vehicle_and_range` ON `runs` (`vehicle_id`,`from_speed`,`to_speed`,`unit`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `runs_by_duration` ON `runs` (`vehicle_id`,`from_speed`,`to_speed`,`unit`,`rollout_ft`,`status`,`duration_ms`,`started_at`);--> statement-breakpoint
CREATE TABLE `samples` (
	`run_id` text NOT NULL,
	`sample_index` integer NOT NULL,
	`t_ms` integer NOT NULL,
	`speed_mps` real NOT NULL,
	`lat` real,
	`lon` real,
	`accuracy_cm` real,
	`source` text NOT NULL,
	`altitude_m` real,
	`vertical_accuracy_cm` real,
	`heading_deg` real,
	`satellite_count` integer,
	PRIMARY KEY(`run_id`, `sample_index`),
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sensors` (
	`id` text PRIMARY KEY NOT NULL,
	`ble_id` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`preferred` integer NOT NULL,
	`last_connected_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sensors_ble_id_unique` ON `sensors` (`ble_id`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`year` integer,
	`make` text,
	`model` text,
	`external_spec_id` text,
	`mass_kg` real,
	`notes` text,
	`created_at` text NOT NULL
);
