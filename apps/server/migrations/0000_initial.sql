CREATE TABLE "credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"account_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"recovery_code_hashes" text[] NOT NULL,
	"totp_secret" text,
	"two_step" boolean DEFAULT false NOT NULL,
	"totp_last_period" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "credentials_account_name_unique" UNIQUE("account_name")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"platform" text NOT NULL,
	"push_token" text,
	"identity_public_key" text,
	"last_active_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "grants" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"download_token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_device_id_unique" UNIQUE("device_id"),
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_download_token_hash_unique" UNIQUE("download_token_hash")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"facts" jsonb NOT NULL,
	"uploaded_bytes" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_segments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"attachment_id" uuid NOT NULL,
	"rendition" text NOT NULL,
	"start" bigint,
	"length" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"size_bytes" bigint NOT NULL,
	"fields" jsonb NOT NULL,
	"touched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bot_numbers" (
	"number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "bot_numbers_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 100000 CACHE 1),
	"subject_id" uuid NOT NULL,
	CONSTRAINT "bot_numbers_subject_id_unique" UNIQUE("subject_id")
);
--> statement-breakpoint
CREATE TABLE "bot_updates" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "bot_updates_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"bot_id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"update_id" integer,
	"queued_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bots" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"commands" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"last_update_id" integer DEFAULT 0 NOT NULL,
	"webhook_url" text,
	"webhook_secret" text,
	"leased_until" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"last_error" text,
	"last_error_at" timestamp (3) with time zone,
	CONSTRAINT "bots_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "chats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"title" text,
	"description" text DEFAULT '' NOT NULL,
	"avatar_key" text,
	"owner_id" uuid NOT NULL,
	"peer_id" uuid,
	"secret_ends" jsonb,
	"invite_code" text,
	"member_count" integer NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"info_rev" integer DEFAULT 1 NOT NULL,
	"pinned_seq" integer,
	"guarded" boolean DEFAULT false NOT NULL,
	"has_bots" boolean DEFAULT false NOT NULL,
	"closed_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "chats_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"chat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid,
	"role" text NOT NULL,
	"state" text NOT NULL,
	"taken_up" boolean DEFAULT false NOT NULL,
	"is_bot" boolean DEFAULT false NOT NULL,
	"rev" integer NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"added_by" uuid,
	"pinned_at" timestamp (3) with time zone,
	"alerts" jsonb,
	"cleared_seq" integer DEFAULT 0 NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"delivered_seq" integer DEFAULT 0 NOT NULL,
	"delivered_tick" integer DEFAULT 0 NOT NULL,
	"read_tick" integer DEFAULT 0 NOT NULL,
	"skipped" jsonb,
	CONSTRAINT "memberships_chat_id_user_id_pk" PRIMARY KEY("chat_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sign_up_open" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_schedule" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hidden_messages" (
	"user_id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"rev" integer NOT NULL,
	CONSTRAINT "hidden_messages_user_id_chat_id_seq_pk" PRIMARY KEY("user_id","chat_id","seq")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"rev" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"client_id" text NOT NULL,
	"kind" text NOT NULL,
	"text" text,
	"search" "tsvector",
	"ciphertext" text,
	"attachment_id" uuid,
	"attachment" jsonb,
	"note" jsonb,
	"reply_to_seq" integer,
	"forwarded_from_id" uuid,
	"mentions" uuid[],
	"silent" boolean,
	"withheld" boolean,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"reaction_summary" jsonb,
	"revised" boolean,
	CONSTRAINT "messages_chat_id_seq_pk" PRIMARY KEY("chat_id","seq")
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"chat_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"emojis" text[] NOT NULL,
	"ciphertext" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reactions_chat_id_seq_user_id_pk" PRIMARY KEY("chat_id","seq","user_id")
);
--> statement-breakpoint
CREATE TABLE "avatar_files" (
	"key" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"user_id" uuid NOT NULL,
	"server_id" uuid NOT NULL,
	CONSTRAINT "presence_user_id_server_id_pk" PRIMARY KEY("user_id","server_id")
);
--> statement-breakpoint
CREATE TABLE "presence_servers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"alive_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "relations" (
	"owner_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	"is_contact" boolean DEFAULT false NOT NULL,
	"is_blocked" boolean DEFAULT false NOT NULL,
	"rev" integer NOT NULL,
	CONSTRAINT "relations_owner_id_other_id_pk" PRIMARY KEY("owner_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "username_holds" (
	"username" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"username" text,
	"display_name" text DEFAULT '' NOT NULL,
	"avatar_key" text,
	"bio" text DEFAULT '' NOT NULL,
	"last_seen_at" timestamp (3) with time zone,
	"premium_until" timestamp (3) with time zone,
	"is_bot" boolean DEFAULT false NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deletion_requested_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "users_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"product_id" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"store" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audience_exceptions" (
	"owner_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"list" text NOT NULL,
	CONSTRAINT "audience_exceptions_owner_id_other_id_topic_pk" PRIMARY KEY("owner_id","other_id","topic")
);
--> statement-breakpoint
CREATE TABLE "privacy_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"theme" text NOT NULL,
	"app_lock" boolean NOT NULL,
	"crash_reports" boolean NOT NULL,
	"audiences" jsonb NOT NULL,
	"first_messages" text NOT NULL,
	"notifications" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bots" ADD CONSTRAINT "bots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bots" ADD CONSTRAINT "bots_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_chat_id_chats_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."chats"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relations" ADD CONSTRAINT "relations_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relations" ADD CONSTRAINT "relations_other_id_users_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "username_holds" ADD CONSTRAINT "username_holds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audience_exceptions" ADD CONSTRAINT "audience_exceptions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "privacy_settings" ADD CONSTRAINT "privacy_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "attachments_owner_id_index" ON "attachments" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "file_segments_place" ON "file_segments" USING btree ("attachment_id","rendition","start");--> statement-breakpoint
CREATE INDEX "bot_updates_bot_id_update_id_id_index" ON "bot_updates" USING btree ("bot_id","update_id","id");--> statement-breakpoint
CREATE INDEX "bots_owner_id_index" ON "bots" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "chats_one_per_pair" ON "chats" USING btree (least("owner_id", "peer_id"),greatest("owner_id", "peer_id")) WHERE "chats"."type" in ('private', 'bot');--> statement-breakpoint
CREATE INDEX "chats_deleted" ON "chats" USING btree ("deleted_at") WHERE "chats"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "memberships_user_id_rev_index" ON "memberships" USING btree ("user_id","rev");--> statement-breakpoint
CREATE INDEX "memberships_admins" ON "memberships" USING btree ("chat_id","user_id") WHERE "memberships"."role" in ('owner', 'admin');--> statement-breakpoint
CREATE INDEX "memberships_removed" ON "memberships" USING btree ("chat_id","user_id") WHERE "memberships"."state" = 'removed';--> statement-breakpoint
CREATE INDEX "memberships_bots" ON "memberships" USING btree ("chat_id") WHERE "memberships"."is_bot";--> statement-breakpoint
CREATE UNIQUE INDEX "messages_once" ON "messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_changed" ON "messages" USING btree ("chat_id","rev") WHERE "messages"."revised";--> statement-breakpoint
CREATE INDEX "messages_mentioning" ON "messages" USING btree ("chat_id","seq") WHERE "messages"."mentions" is not null;--> statement-breakpoint
CREATE INDEX "messages_attachment" ON "messages" USING btree ("attachment_id") WHERE "messages"."attachment_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_search" ON "messages" USING gin ("chat_id","search");--> statement-breakpoint
CREATE INDEX "reactions_user_id_index" ON "reactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "relations_owner_id_rev_index" ON "relations" USING btree ("owner_id","rev");--> statement-breakpoint
CREATE INDEX "relations_other_id_index" ON "relations" USING btree ("other_id");--> statement-breakpoint
CREATE INDEX "username_holds_user_id_index" ON "username_holds" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_username_prefix" ON "users" USING btree ("username" collate "C");--> statement-breakpoint
CREATE INDEX "users_awaiting_erasure" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_status_expires_at_index" ON "subscriptions" USING btree ("status","expires_at");--> statement-breakpoint
CREATE INDEX "audience_exceptions_other_id_index" ON "audience_exceptions" USING btree ("other_id");