CREATE TYPE "public"."call_direction" AS ENUM('inbound', 'outbound', 'internal');--> statement-breakpoint
CREATE TYPE "public"."call_outcome" AS ENUM('answered', 'missed', 'voicemail', 'failed');--> statement-breakpoint
CREATE TYPE "public"."call_status" AS ENUM('ringing', 'in_menu', 'queued', 'answered', 'on_hold', 'transferred', 'completed', 'missed', 'voicemail', 'failed');--> statement-breakpoint
CREATE TYPE "public"."miss_reason" AS ENUM('closed', 'left_in_menu', 'nobody_available', 'nobody_answered', 'busy', 'invalid_number', 'cancelled', 'lines_down');--> statement-breakpoint
CREATE TYPE "public"."contact_source" AS ENUM('shared', 'device');--> statement-breakpoint
CREATE TYPE "public"."recording_kind" AS ENUM('conversation', 'voicemail');--> statement-breakpoint
CREATE TYPE "public"."chosen_state" AS ENUM('available', 'busy', 'away', 'off_duty');--> statement-breakpoint
CREATE TYPE "public"."fallback_target_type" AS ENUM('member', 'group');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('agent', 'admin');--> statement-breakpoint
CREATE TYPE "public"."handset_shows" AS ENUM('company_number', 'caller_number');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'fi', 'sv');--> statement-breakpoint
CREATE TYPE "public"."message_source" AS ENUM('recording', 'text');--> statement-breakpoint
CREATE TYPE "public"."number_kind" AS ENUM('local', 'business');--> statement-breakpoint
CREATE TYPE "public"."ring_strategy" AS ENUM('simultaneous', 'in_order', 'round_robin');--> statement-breakpoint
CREATE TYPE "public"."target_type" AS ENUM('member', 'group', 'menu', 'message');--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_id" uuid,
	"actor_name" text,
	"action" text NOT NULL,
	"subject_type" text NOT NULL,
	"subject_id" uuid,
	"subject_name" text NOT NULL,
	"changes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_words" (
	"org_id" uuid NOT NULL,
	"word" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_events" (
	"call_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"org_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"entry" jsonb NOT NULL,
	CONSTRAINT "call_events_call_id_position_pk" PRIMARY KEY("call_id","position")
);
--> statement-breakpoint
CREATE TABLE "call_parts" (
	"call_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"talk_sec" integer NOT NULL,
	CONSTRAINT "call_parts_call_id_member_id_pk" PRIMARY KEY("call_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"provider_call_id" text NOT NULL,
	"direction" "call_direction" NOT NULL,
	"from_e164" text NOT NULL,
	"to_e164" text NOT NULL,
	"outside_e164" text,
	"number_id" uuid,
	"caller_name" text,
	"called_name" text,
	"from_member_id" uuid,
	"status" "call_status" NOT NULL,
	"miss_reason" "miss_reason",
	"handler_member_id" uuid,
	"handler_name" text,
	"member_ids" uuid[] DEFAULT '{}' NOT NULL,
	"group_id" uuid,
	"group_name" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"wait_sec" integer DEFAULT 0 NOT NULL,
	"talk_sec" integer DEFAULT 0 NOT NULL,
	"has_recording" boolean DEFAULT false NOT NULL,
	"has_voicemail" boolean DEFAULT false NOT NULL,
	"note" text,
	"outcome" "call_outcome" GENERATED ALWAYS AS (case when answered_at is not null then 'answered'::call_outcome when status = 'voicemail' then 'voicemail' when status = 'failed' then 'failed' else 'missed' end) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (' ' || lower(regexp_replace(normalize(coalesce(caller_name, '') || ' ' || coalesce(handler_name, ''), nfd), '[\u0300-\u036f]', '', 'g') collate "und-x-icu") || ' ' || case when direction = 'internal' then '' else from_e164 || ' ' || to_e164 || ' ' end) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_numbers" (
	"org_id" uuid NOT NULL,
	"e164" text NOT NULL,
	"contact_id" uuid NOT NULL,
	CONSTRAINT "contact_numbers_org_id_e164_contact_id_pk" PRIMARY KEY("org_id","e164","contact_id")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"company" text,
	"numbers" text[] NOT NULL,
	"source" "contact_source" DEFAULT 'shared' NOT NULL,
	"search_text" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"node" text NOT NULL,
	"revision" integer NOT NULL,
	"state" json NOT NULL,
	"effects" json,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "call_backs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"e164" text NOT NULL,
	"call_id" uuid NOT NULL,
	"missed_count" integer DEFAULT 1 NOT NULL,
	"first_at" timestamp (3) with time zone NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	"taken_by_id" uuid
);
--> statement-breakpoint
CREATE TABLE "menu_tallies" (
	"org_id" uuid NOT NULL,
	"day" date NOT NULL,
	"menu_id" uuid NOT NULL,
	"entry_type" text NOT NULL,
	"valid_digit" text NOT NULL,
	"times" integer NOT NULL,
	CONSTRAINT "menu_tallies_pkey" PRIMARY KEY("org_id","day","menu_id","entry_type","valid_digit")
);
--> statement-breakpoint
CREATE TABLE "pending_caller_names" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"e164" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_recordings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"kind" "recording_kind" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"node" text NOT NULL,
	"source_id" text NOT NULL,
	"collected" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recording_listens" (
	"recording_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recording_listens_recording_id_member_id_pk" PRIMARY KEY("recording_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"kind" "recording_kind" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"file" text NOT NULL,
	"duration_sec" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "licences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid,
	"suspended" boolean DEFAULT false NOT NULL,
	"valid_until" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"mobile_number" text,
	"role" "role" DEFAULT 'agent' NOT NULL,
	"display_number_id" uuid,
	"language" "language",
	"connect_on_pickup" boolean DEFAULT false NOT NULL,
	"working_hours" jsonb,
	"fallback_target_type" "fallback_target_type",
	"fallback_target_id" uuid,
	"chosen_state" "chosen_state" DEFAULT 'available' NOT NULL,
	"state_until" timestamp (3) with time zone,
	"state_note" text,
	"state_changed_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"state_set_by_id" uuid,
	"state_due_at" timestamp (3) with time zone,
	"state_revision" integer DEFAULT 0 NOT NULL,
	"reserved_call_id" uuid,
	"in_call" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "members_mobile_number" CHECK ("members"."mobile_number" ~ '^[+][1-9][0-9]{7,14}$')
);
--> statement-breakpoint
CREATE TABLE "node_locks" (
	"node" text PRIMARY KEY NOT NULL,
	"holder" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"timezone" text NOT NULL,
	"language" "language" NOT NULL,
	"number_prefixes" text[] NOT NULL,
	"allow_premium_rate" boolean DEFAULT false NOT NULL,
	"allow_foreign" boolean DEFAULT false NOT NULL,
	"handset_shows" "handset_shows" DEFAULT 'company_number' NOT NULL,
	"recording_retention_days" integer,
	"outage_number" text,
	"voicemail_message_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "organisations_outage_number" CHECK ("organisations"."outage_number" ~ '^[+][1-9][0-9]{7,14}$')
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"place_ids" uuid[] NOT NULL,
	"left_ids" uuid[] DEFAULT '{}' NOT NULL,
	"strategy" "ring_strategy" NOT NULL,
	"ring_timeout_sec" integer NOT NULL,
	"wait_sec" integer DEFAULT 0 NOT NULL,
	"overflow_target_type" "target_type" NOT NULL,
	"overflow_target_id" uuid NOT NULL,
	"last_answered_member_id" uuid,
	CONSTRAINT "groups_ring_timeout" CHECK ("groups"."ring_timeout_sec" between 10 and 60),
	CONSTRAINT "groups_not_own_overflow" CHECK ("groups"."overflow_target_id" <> "groups"."id")
);
--> statement-breakpoint
CREATE TABLE "menus" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"greeting_message_id" uuid NOT NULL,
	"options" jsonb NOT NULL,
	"greeting_keys" text,
	"timeout_sec" integer NOT NULL,
	"timeout_target_type" "target_type" NOT NULL,
	"timeout_target_id" uuid NOT NULL,
	"invalid_target_type" "target_type" NOT NULL,
	"invalid_target_id" uuid NOT NULL,
	"max_retries" integer NOT NULL,
	CONSTRAINT "menus_timeout" CHECK ("menus"."timeout_sec" between 3 and 15),
	CONSTRAINT "menus_max_retries" CHECK ("menus"."max_retries" between 1 and 3)
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"source" "message_source" NOT NULL,
	"text" text,
	"language" "language" NOT NULL,
	"audio_file" text,
	"duration_sec" integer NOT NULL,
	"takes_voicemail" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "numbers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"position" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "numbers_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"e164" text NOT NULL,
	"kind" "number_kind" NOT NULL,
	"label" text NOT NULL,
	"entry_target_type" "target_type" NOT NULL,
	"entry_target_id" uuid NOT NULL,
	"schedule_id" uuid,
	"closed_target_type" "target_type" NOT NULL,
	"closed_target_id" uuid NOT NULL,
	"record_calls" boolean DEFAULT false NOT NULL,
	"announcement_message_id" uuid,
	"external_display_allowed" boolean DEFAULT true NOT NULL,
	CONSTRAINT "numbers_e164_format" CHECK ("numbers"."e164" ~ '^[+][1-9][0-9]{7,14}$')
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"weekly" jsonb NOT NULL,
	"exceptions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"sent_since" timestamp (3) with time zone NOT NULL,
	"sent_count" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"received_generation" integer DEFAULT 1 NOT NULL,
	"device_token" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_sums" (
	"org_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"group_id" uuid,
	"direction" "call_direction" NOT NULL,
	"outcome" "call_outcome" NOT NULL,
	"miss_reason" "miss_reason",
	"calls" integer NOT NULL,
	"wait_sec" integer NOT NULL,
	"talk_sec" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "member_sums" (
	"org_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"answered" integer NOT NULL,
	"talk_sec" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quarter_sums" (
	"org_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"answered" integer NOT NULL,
	"missed" integer NOT NULL,
	"voicemail" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_events" ADD CONSTRAINT "call_events_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_parts" ADD CONSTRAINT "call_parts_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_numbers" ADD CONSTRAINT "contact_numbers_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_backs" ADD CONSTRAINT "call_backs_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_backs" ADD CONSTRAINT "call_backs_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_recordings" ADD CONSTRAINT "pending_recordings_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_recordings" ADD CONSTRAINT "pending_recordings_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recording_listens" ADD CONSTRAINT "recording_listens_recording_id_recordings_id_fk" FOREIGN KEY ("recording_id") REFERENCES "public"."recordings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licences" ADD CONSTRAINT "licences_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licences" ADD CONSTRAINT "licences_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menus" ADD CONSTRAINT "menus_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menus" ADD CONSTRAINT "menus_greeting_message_id_messages_id_fk" FOREIGN KEY ("greeting_message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "numbers" ADD CONSTRAINT "numbers_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "numbers" ADD CONSTRAINT "numbers_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "numbers" ADD CONSTRAINT "numbers_announcement_message_id_messages_id_fk" FOREIGN KEY ("announcement_message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_org" ON "audit_entries" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "call_words_whole" ON "call_words" USING btree ("word","org_id");--> statement-breakpoint
CREATE INDEX "call_words_in_part" ON "call_words" USING gin ("word" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "call_parts_by_member" ON "call_parts" USING btree ("member_id","started_at","call_id");--> statement-breakpoint
CREATE INDEX "call_parts_by_time" ON "call_parts" USING btree ("org_id","started_at","member_id","talk_sec");--> statement-breakpoint
CREATE INDEX "calls_by_time" ON "calls" USING btree ("org_id","started_at","id","group_id","direction","outcome","miss_reason","wait_sec","talk_sec") WHERE "calls"."ended_at" is not null;--> statement-breakpoint
CREATE INDEX "calls_by_tags" ON "calls" USING gin ((string_to_array(replace(rtrim("search_text") || ' ' || case "direction" when 'inbound' then '/inbound' when 'outbound' then '/outbound' when 'internal' then '/internal' else '' end || case "outcome" when 'answered' then '/answered' when 'missed' then '/missed' when 'voicemail' then '/voicemail' when 'failed' then '/failed' else '' end || case "miss_reason" when 'closed' then '/closed' when 'left_in_menu' then '/left_in_menu' when 'nobody_available' then '/nobody_available' when 'nobody_answered' then '/nobody_answered' when 'busy' then '/busy' when 'invalid_number' then '/invalid_number' when 'cancelled' then '/cancelled' when 'lines_down' then '/lines_down' else '' end || ' ' || '/' || date_part('hour', "started_at" at time zone 'UTC')::integer::text || ' ' || coalesce("number_id"::text, '') || ' ' || coalesce("group_id"::text, ''), ' ', '@' || left("org_id"::text, 6) || floor(date_part('epoch', "started_at" at time zone 'UTC') / 1209600)::integer::text || ' ') || '@' || left("org_id"::text, 6) || floor(date_part('epoch', "started_at" at time zone 'UTC') / 1209600)::integer::text, ' ')) collate "C","member_ids") WITH (fastupdate=false) WHERE "calls"."ended_at" is not null;--> statement-breakpoint
CREATE INDEX "calls_by_outside_party" ON "calls" USING btree ("org_id","outside_e164","started_at");--> statement-breakpoint
CREATE INDEX "contact_numbers_contact" ON "contact_numbers" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "contacts_order" ON "contacts" USING btree ("org_id","search_text","id");--> statement-breakpoint
CREATE INDEX "contacts_search" ON "contacts" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "live_calls_going_on" ON "live_calls" USING btree ("org_id") WHERE "live_calls"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "call_backs_caller" ON "call_backs" USING btree ("org_id","e164");--> statement-breakpoint
CREATE INDEX "call_backs_by_time" ON "call_backs" USING btree ("org_id","last_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "pending_recordings_source" ON "pending_recordings" USING btree ("node","source_id");--> statement-breakpoint
CREATE INDEX "recordings_call" ON "recordings" USING btree ("call_id");--> statement-breakpoint
CREATE INDEX "recordings_by_age" ON "recordings" USING btree ("org_id","started_at");--> statement-breakpoint
CREATE UNIQUE INDEX "licences_member" ON "licences" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "licences_org" ON "licences" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_email" ON "members" USING btree ("email") WHERE "members"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "members_state_due" ON "members" USING btree ("state_due_at");--> statement-breakpoint
CREATE INDEX "members_org" ON "members" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "groups_org" ON "groups" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "menus_org" ON "menus" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "messages_org" ON "messages" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "numbers_e164" ON "numbers" USING btree ("e164");--> statement-breakpoint
CREATE INDEX "numbers_org" ON "numbers" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "schedules_org" ON "schedules" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "sign_ins_email" ON "sign_ins" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "sign_ins_device_token" ON "sign_ins" USING btree ("device_token");--> statement-breakpoint
CREATE INDEX "call_sums_by_time" ON "call_sums" USING btree ("org_id","started_at");--> statement-breakpoint
CREATE INDEX "member_sums_by_time" ON "member_sums" USING btree ("org_id","started_at");--> statement-breakpoint
CREATE INDEX "quarter_sums_by_time" ON "quarter_sums" USING btree ("org_id","started_at");