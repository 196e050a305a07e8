CREATE TABLE `assistant_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`controller_id` text,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`answer_kind` text,
	`citations` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `assistant_messages_project` ON `assistant_messages` (`project_id`);--> statement-breakpoint
CREATE TABLE `checklist_item_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`template_id` text NOT NULL,
	`order` integer NOT NULL,
	`label` text NOT NULL,
	`type` text NOT NULL,
	`unit` text,
	`is_required` integer DEFAULT true NOT NULL,
	`instructions` text,
	`min_value` real,
	`max_value` real,
	`document_id` text,
	`document_page` integer,
	`is_removed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `checklist_responses` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`controller_id` text NOT NULL,
	`item_template_id` text NOT NULL,
	`value` text,
	`note` text,
	`has_problem` integer DEFAULT false NOT NULL,
	`answered_by_id` text NOT NULL,
	`answered_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `checklist_responses_controller` ON `checklist_responses` (`controller_id`);--> statement-breakpoint
CREATE TABLE `checklist_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `install_reviews` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`controller_id` text NOT NULL,
	`action` text NOT NULL,
	`comment` text,
	`items` text,
	`author_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `install_reviews_controller` ON `install_reviews` (`controller_id`);--> statement-breakpoint
CREATE TABLE `command_records` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`event` text NOT NULL,
	`previous_record_id` text,
	`controller_id` text NOT NULL,
	`object_type` text NOT NULL,
	`object_instance` integer NOT NULL,
	`point_name` text NOT NULL,
	`value` real NOT NULL,
	`value_text` text NOT NULL,
	`priority` integer,
	`original_value` real,
	`recorded_by_id` text NOT NULL,
	`recorded_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `command_records_project` ON `command_records` (`project_id`,`event`);--> statement-breakpoint
CREATE INDEX `command_records_previous` ON `command_records` (`previous_record_id`);--> statement-breakpoint
CREATE TABLE `controllers` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`external_id` text NOT NULL,
	`name` text NOT NULL,
	`model` text,
	`device_instance` integer NOT NULL,
	`network_number` integer,
	`ip_address` text,
	`mac_address` text,
	`floor` text,
	`location` text,
	`label_code` text,
	`equipment_type` text,
	`notes` text,
	`checklist_template_id` text,
	`assignee_id` text,
	`due_date` text,
	`install_status` text DEFAULT 'not_started' NOT NULL,
	`is_returned` integer DEFAULT false NOT NULL,
	`status_operation_id` text,
	`submission_id` text,
	`updated_at` text
);
--> statement-breakpoint
CREATE INDEX `controllers_project` ON `controllers` (`project_id`,`device_instance`);--> statement-breakpoint
CREATE TABLE `document_copies` (
	`document_id` text PRIMARY KEY NOT NULL,
	`is_marked` integer DEFAULT false NOT NULL,
	`has_file` integer DEFAULT false NOT NULL,
	`has_text` integer DEFAULT false NOT NULL,
	`opened_at` text
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`title` text NOT NULL,
	`byte_count` integer NOT NULL,
	`page_count` integer NOT NULL,
	`index_state` text NOT NULL,
	`index_failure` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invitations` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`mail_state` text DEFAULT 'queued' NOT NULL,
	`expires_at` text
);
--> statement-breakpoint
CREATE TABLE `photo_files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`owner_id` text NOT NULL,
	`owner_name` text DEFAULT '' NOT NULL,
	`upload_state` text NOT NULL,
	`draft_marks` text DEFAULT '[]' NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`taken_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photo_files_owner` ON `photo_files` (`owner_id`);--> statement-breakpoint
CREATE INDEX `photo_files_state` ON `photo_files` (`upload_state`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`marks` text DEFAULT '[]' NOT NULL,
	`remote_url` text,
	`taken_by_id` text NOT NULL,
	`taken_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_owner` ON `photos` (`owner_id`);--> statement-breakpoint
CREATE TABLE `point_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`point_id` text NOT NULL,
	`base_operation_id` text,
	`check_status` text NOT NULL,
	`observed_value` text,
	`live_value` text,
	`na_reason` text,
	`note` text,
	`tolerance` text,
	`steps` text,
	`is_applied` integer DEFAULT true NOT NULL,
	`is_undo` integer DEFAULT false NOT NULL,
	`checked_by_id` text NOT NULL,
	`checked_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `point_checks_point` ON `point_checks` (`point_id`);--> statement-breakpoint
CREATE INDEX `point_checks_checker` ON `point_checks` (`project_id`,`checked_by_id`,`checked_at`);--> statement-breakpoint
CREATE TABLE `points` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`controller_id` text NOT NULL,
	`external_id` text NOT NULL,
	`name` text NOT NULL,
	`object_type` text NOT NULL,
	`object_instance` integer NOT NULL,
	`description` text,
	`units` text,
	`expected_value` text,
	`terminal` text,
	`signal_type` text,
	`state_texts` text,
	`tolerance` text,
	`is_protected` integer DEFAULT false NOT NULL,
	`check_status` text DEFAULT 'unchecked' NOT NULL,
	`observed_value` text,
	`live_value` text,
	`na_reason` text,
	`checked_by_id` text,
	`checked_at` text,
	`status_operation_id` text
);
--> statement-breakpoint
CREATE INDEX `points_controller` ON `points` (`controller_id`);--> statement-breakpoint
CREATE INDEX `points_progress` ON `points` (`project_id`,`controller_id`,`check_status`);--> statement-breakpoint
CREATE TABLE `project_members` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`user_id` text NOT NULL,
	`role` text NOT NULL,
	`display_name` text NOT NULL,
	`email` text NOT NULL,
	`is_removed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `project_members_project` ON `project_members` (`project_id`,`user_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`site_name` text NOT NULL,
	`status` text DEFAULT 'active' NOT NULL,
	`bacnet_port` integer DEFAULT 47808 NOT NULL,
	`bbmd_address` text,
	`tolerances` text DEFAULT '{}' NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text
);
--> statement-breakpoint
CREATE TABLE `punch_comments` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`punch_item_id` text NOT NULL,
	`text` text NOT NULL,
	`author_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `punch_comments_item` ON `punch_comments` (`punch_item_id`);--> statement-breakpoint
CREATE TABLE `punch_items` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`number` integer,
	`controller_id` text,
	`point_id` text,
	`checklist_response_id` text,
	`title` text NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`priority` text DEFAULT 'medium' NOT NULL,
	`trade` text,
	`assignee_id` text,
	`due_date` text,
	`source` text DEFAULT 'manual' NOT NULL,
	`status` text DEFAULT 'open' NOT NULL,
	`status_operation_id` text,
	`created_by_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `punch_items_project` ON `punch_items` (`project_id`,`status`);--> statement-breakpoint
CREATE INDEX `punch_items_controller` ON `punch_items` (`controller_id`);--> statement-breakpoint
CREATE INDEX `punch_items_point` ON `punch_items` (`point_id`);--> statement-breakpoint
CREATE TABLE `punch_status_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`punch_item_id` text NOT NULL,
	`from_status` text NOT NULL,
	`to_status` text NOT NULL,
	`is_automatic` integer DEFAULT false NOT NULL,
	`author_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `punch_status_changes_item` ON `punch_status_changes` (`punch_item_id`);--> statement-breakpoint
CREATE TABLE `known_punch_assignments` (
	`punch_item_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `punch_comment_drafts` (
	`punch_item_id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `punch_drafts` (
	`punch_item_id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`initial_fields` text NOT NULL,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`controller_id` text,
	`created_at` text NOT NULL,
	`page_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `downloaded_reports` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`controller_id` text,
	`requested_by_id` text,
	`created_at` text NOT NULL,
	`state` text NOT NULL,
	`is_waiting_for_photos` integer NOT NULL,
	`failure_reason` text,
	`page_count` integer,
	`generated_at` text
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`link` text,
	`created_at` text NOT NULL,
	`is_read` integer DEFAULT false NOT NULL,
	`is_announced` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`operation_id` text NOT NULL,
	`project_id` text NOT NULL,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`type` text NOT NULL,
	`is_first` integer NOT NULL,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pending_changes_operation` ON `pending_changes` (`operation_id`);--> statement-breakpoint
CREATE INDEX `pending_changes_record` ON `pending_changes` (`record_id`);--> statement-breakpoint
CREATE TABLE `server_rows` (
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`project_id` text NOT NULL,
	`fields` text NOT NULL,
	PRIMARY KEY(`record_id`, `table_name`)
);
--> statement-breakpoint
CREATE TABLE `settled_operations` (
	`settled_at_ms` integer NOT NULL,
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`changed_at` text NOT NULL,
	`prerequisite_ids` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`summary` text NOT NULL,
	`link` text,
	`intended_status` text,
	`payload_length` integer NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `settled_operations_id_unique` ON `settled_operations` (`id`);--> statement-breakpoint
CREATE INDEX `settled_operations_time` ON `settled_operations` (`settled_at_ms`);--> statement-breakpoint
CREATE TABLE `sync_operations` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`changed_at` text NOT NULL,
	`prerequisite_ids` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`summary` text NOT NULL,
	`link` text,
	`intended_status` text,
	`payload_length` integer NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_operations_id_unique` ON `sync_operations` (`id`);--> statement-breakpoint
CREATE INDEX `sync_operations_record` ON `sync_operations` (`record_id`);--> statement-breakpoint
CREATE INDEX `sync_operations_state` ON `sync_operations` (`state`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `unconfirmed_rows` (
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`table_name`, `record_id`)
);
