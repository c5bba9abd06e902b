CREATE TABLE `extensions` (
	`id` text PRIMARY KEY NOT NULL,
	`return_type` text NOT NULL,
	`period_label` text NOT NULL,
	`extended_due_date` text NOT NULL,
	`scope` text NOT NULL,
	`notification_number` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `parties` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`gstin` text,
	`state_code` text,
	`active` integer NOT NULL,
	`filing_profiles` text NOT NULL,
	`optional_returns` text NOT NULL,
	`tracking_start_date` text NOT NULL,
	`deactivation_date` text,
	`turnover_band` text,
	`mobile_number` text,
	`email` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `parties_name` ON `parties` ("name" collate nocase);--> statement-breakpoint
CREATE INDEX `parties_active` ON `parties` (`active`,`id`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`party_id` text,
	`task_id` integer,
	`fire_at` text NOT NULL,
	`repeat` text NOT NULL,
	`enabled` integer NOT NULL,
	`snoozed_until` text,
	FOREIGN KEY (`party_id`) REFERENCES `parties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `reminders_party` ON `reminders` (`party_id`);--> statement-breakpoint
CREATE INDEX `reminders_task` ON `reminders` (`task_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`appearance` text DEFAULT 'SYSTEM' NOT NULL,
	`auto_prune` integer DEFAULT false NOT NULL,
	`briefing_enabled` integer DEFAULT true NOT NULL,
	`lead_time_days` integer,
	`is_overdue_follow_up_enabled` integer DEFAULT false NOT NULL,
	`message_language` text DEFAULT 'ENGLISH' NOT NULL,
	`message_templates` text DEFAULT '{}' NOT NULL,
	`has_completed_onboarding` integer DEFAULT false NOT NULL,
	`has_answered_alert_offer` integer DEFAULT false NOT NULL,
	`gstr4_prompt_dismissal_year` integer,
	`last_generation_month` text,
	`last_prune_date` text,
	`last_exported_at` text,
	`first_unexported_change_at` text,
	`backup_prompt_dismissed_at` text
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`party_id` text NOT NULL,
	`return_type` text NOT NULL,
	`period_label` text NOT NULL,
	`period_start` text NOT NULL,
	`statutory_due_date` text NOT NULL,
	`extended_due_date` text,
	`edited_due_date` text,
	`due_date` text NOT NULL,
	`status` text DEFAULT 'PENDING' NOT NULL,
	`workflow_status` text DEFAULT 'NOT_STARTED' NOT NULL,
	`documents_requested_at` text,
	`completed_at` text,
	`filing_date` text,
	`arn` text,
	`is_nil` integer DEFAULT false NOT NULL,
	`note` text,
	`is_pruned` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`party_id`) REFERENCES `parties`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_party_return_period` ON `tasks` (`party_id`,`return_type`,`period_label`);--> statement-breakpoint
CREATE INDEX `tasks_status_due_date` ON `tasks` (`status`,`due_date`,`return_type`,`party_id`);--> statement-breakpoint
CREATE INDEX `tasks_completed_at` ON `tasks` (`completed_at`) WHERE "tasks"."completed_at" is not null;