CREATE TYPE "public"."stage" AS ENUM('senior_care', 'end_of_life', 'grieving', 'remembrance');--> statement-breakpoint
CREATE TYPE "public"."day_status" AS ENUM('good', 'monitor', 'difficult');--> statement-breakpoint
CREATE TYPE "public"."post_type" AS ENUM('experience', 'helping', 'expert_tip', 'memorial');--> statement-breakpoint
CREATE TYPE "public"."reaction_kind" AS ENUM('thank_you', 'me_too');--> statement-breakpoint
CREATE TYPE "public"."enjoyment" AS ENUM('still_enjoys', 'sometimes', 'no_longer');--> statement-breakpoint
CREATE TYPE "public"."watched_days" AS ENUM('difficult', 'not_good', 'pain', 'appetite', 'mobility');--> statement-breakpoint
CREATE TYPE "public"."memory_kind" AS ENUM('photo', 'text');--> statement-breakpoint
CREATE TYPE "public"."moderator_action" AS ENUM('hide', 'dismiss', 'suspend');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'actioned', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."report_target" AS ENUM('post', 'comment', 'message', 'profile');--> statement-breakpoint
CREATE TYPE "public"."media_state" AS ENUM('arriving', 'uploaded', 'claimed', 'stray', 'leaving');--> statement-breakpoint
CREATE TYPE "public"."pin_target" AS ENUM('task', 'checklist_item', 'resource', 'post');--> statement-breakpoint
CREATE TYPE "public"."resource_category" AS ENUM('memorial', 'care');--> statement-breakpoint
CREATE TYPE "public"."stream_role" AS ENUM('owner', 'carer');--> statement-breakpoint
CREATE TABLE "deleted_marks" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "emailed_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"bio" text,
	"stage" "stage" DEFAULT 'senior_care' NOT NULL,
	"conditions" text[] DEFAULT '{}' NOT NULL,
	"discoverable" boolean DEFAULT false NOT NULL,
	"is_expert" boolean DEFAULT false NOT NULL,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"rev" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"last_used_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowance_uses" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "allowance_uses_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"subject" text NOT NULL,
	"expires_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"pet_id" uuid NOT NULL,
	"day" date NOT NULL,
	"scores" jsonb,
	"total" integer,
	"day_status" "day_status",
	"note" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "assessments_pet_id_day_pk" PRIMARY KEY("pet_id","day")
);
--> statement-breakpoint
CREATE TABLE "breathing_limits" (
	"pet_id" uuid NOT NULL,
	"rate" integer,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "breathing_limits_pet_id_pk" PRIMARY KEY("pet_id")
);
--> statement-breakpoint
CREATE TABLE "breathing_rates" (
	"pet_id" uuid NOT NULL,
	"day" date NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp(3) with time zone,
	"rate" integer,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "breathing_rates_pet_id_day_id_pk" PRIMARY KEY("pet_id","day","id")
);
--> statement-breakpoint
CREATE TABLE "doses" (
	"pet_id" uuid NOT NULL,
	"day" date NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp(3) with time zone,
	"medicine_id" uuid,
	"name" text,
	"amount" text,
	"due_time" text,
	"outcome" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "doses_pet_id_day_id_pk" PRIMARY KEY("pet_id","day","id")
);
--> statement-breakpoint
CREATE TABLE "medicines" (
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text,
	"amount" text,
	"schedule" jsonb,
	"earlier" jsonb,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "medicines_pet_id_id_pk" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "symptoms" (
	"pet_id" uuid NOT NULL,
	"day" date NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp(3) with time zone,
	"symptom" text,
	"note" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "symptoms_pet_id_day_id_pk" PRIMARY KEY("pet_id","day","id")
);
--> statement-breakpoint
CREATE TABLE "weights" (
	"pet_id" uuid NOT NULL,
	"day" date NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp(3) with time zone,
	"value" double precision,
	"unit" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "weights_pet_id_day_id_pk" PRIMARY KEY("pet_id","day","id")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"synced_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "circle_members" (
	"pet_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"name" text,
	"role" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "circle_members_pet_id_member_id_pk" PRIMARY KEY("pet_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pet_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"accepted_by" uuid,
	CONSTRAINT "invites_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid,
	"body" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid,
	"type" "post_type" NOT NULL,
	"condition" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"pet_id" uuid,
	"hidden" boolean DEFAULT false NOT NULL,
	"thank_count" integer DEFAULT 0 NOT NULL,
	"metoo_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"words" "tsvector" GENERATED ALWAYS AS (to_tsvector('english', translate(regexp_replace(normalize(title || ' ' || body, NFKD), '[\u0300-\u036f]', '', 'g'), '/.<>-’', '      '))) STORED
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "reaction_kind" NOT NULL,
	CONSTRAINT "reactions_post_id_user_id_kind_pk" PRIMARY KEY("post_id","user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "favourite_marks" (
	"user_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"favourite_id" uuid NOT NULL,
	"day" date NOT NULL,
	"enjoyment" "enjoyment",
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "favourite_marks_user_id_pet_id_favourite_id_day_pk" PRIMARY KEY("user_id","pet_id","favourite_id","day")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"text" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "favourites_user_id_pet_id_id_pk" PRIMARY KEY("user_id","pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "sign_notices" (
	"user_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"sign_id" uuid NOT NULL,
	"seen_on" date,
	"threshold" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "sign_notices_user_id_pet_id_sign_id_pk" PRIMARY KEY("user_id","pet_id","sign_id")
);
--> statement-breakpoint
CREATE TABLE "signs" (
	"user_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"text" text,
	"watches" "watched_days",
	"days" integer,
	"within" integer,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "signs_user_id_pet_id_id_pk" PRIMARY KEY("user_id","pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "vet_questions" (
	"user_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"text" text,
	"asked" boolean,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "vet_questions_user_id_pet_id_id_pk" PRIMARY KEY("user_id","pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "memories" (
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" "memory_kind",
	"photo_key" uuid,
	"caption" text,
	"taken_on" date,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "memories_pet_id_id_pk" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"pet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"title" text,
	"date" date,
	"yearly_reminder" boolean,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "milestones_pet_id_id_pk" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "tributes" (
	"user_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"body" text,
	"cover_key" uuid,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "tributes_user_id_pet_id_pk" PRIMARY KEY("user_id","pet_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_a" uuid,
	"member_b" uuid,
	"opened_by_a" boolean DEFAULT false NOT NULL,
	"opened_by_b" boolean DEFAULT false NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "conversations_pair_order" CHECK ("conversations"."member_a" < "conversations"."member_b")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid,
	"recipient_id" uuid,
	"body" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"read_at" timestamp(3) with time zone,
	"mailed_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "moderator_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"action" "moderator_action" NOT NULL,
	"moderator_id" uuid,
	"report_id" uuid,
	"target_type" "report_target" NOT NULL,
	"target_id" uuid NOT NULL,
	"subject_id" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"undone_at" timestamp(3) with time zone,
	"undone_by" uuid
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" "report_target" NOT NULL,
	"target_id" uuid NOT NULL,
	"subject_id" uuid,
	"category" text NOT NULL,
	"reason" text NOT NULL,
	"content" jsonb NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"closed_by" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passings" (
	"pet_id" uuid NOT NULL,
	"passed_on" date,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "passings_pet_id_pk" PRIMARY KEY("pet_id")
);
--> statement-breakpoint
CREATE TABLE "pets" (
	"pet_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"species" text NOT NULL,
	"breed" text,
	"birth_date" date,
	"conditions" text[] NOT NULL,
	"photo_key" uuid,
	"vet_name" text,
	"vet_phone" text,
	"out_of_hours_phone" text,
	"time_zone" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "pets_pet_id_pk" PRIMARY KEY("pet_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"state" "media_state" NOT NULL,
	"bytes" integer NOT NULL,
	"kept_until" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklist_items" (
	"id" text PRIMARY KEY NOT NULL,
	"section" text NOT NULL,
	"text" text NOT NULL,
	"why" text NOT NULL,
	"article_id" uuid,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklist_progress" (
	"user_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"done" boolean,
	"note" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "checklist_progress_user_id_pet_id_item_id_pk" PRIMARY KEY("user_id","pet_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pins" (
	"user_id" uuid NOT NULL,
	"target_type" "pin_target" NOT NULL,
	"target_id" text NOT NULL,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "pins_user_id_target_type_target_id_pk" PRIMARY KEY("user_id","target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "resources" (
	"id" uuid PRIMARY KEY NOT NULL,
	"category" "resource_category" NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"body" text NOT NULL,
	"related_id" uuid,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"pet_id" uuid,
	"title" text,
	"due_at" timestamp(3) with time zone,
	"remind" boolean,
	"done" boolean,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "tasks_id_pk" PRIMARY KEY("id")
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"enabled" boolean,
	"value" text,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"author_id" uuid,
	"writer_id" uuid,
	"other_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "preferences_user_id_name_pk" PRIMARY KEY("user_id","name")
);
--> statement-breakpoint
CREATE TABLE "applied_removals" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stream_members" (
	"member_id" uuid NOT NULL,
	"stream_id" uuid NOT NULL,
	"role" "stream_role" NOT NULL,
	"ended_at" timestamp(3) with time zone,
	CONSTRAINT "stream_members_member_id_stream_id_pk" PRIMARY KEY("member_id","stream_id")
);
--> statement-breakpoint
CREATE TABLE "streams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"ended_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"restored_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_profiles_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "breathing_limits" ADD CONSTRAINT "breathing_limits_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "breathing_rates" ADD CONSTRAINT "breathing_rates_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doses" ADD CONSTRAINT "doses_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicines" ADD CONSTRAINT "medicines_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "symptoms" ADD CONSTRAINT "symptoms_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weights" ADD CONSTRAINT "weights_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_member_id_profiles_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_accepted_by_profiles_id_fk" FOREIGN KEY ("accepted_by") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_marks" ADD CONSTRAINT "favourite_marks_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_notices" ADD CONSTRAINT "sign_notices_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signs" ADD CONSTRAINT "signs_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vet_questions" ADD CONSTRAINT "vet_questions_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memories" ADD CONSTRAINT "memories_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tributes" ADD CONSTRAINT "tributes_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_member_a_profiles_id_fk" FOREIGN KEY ("member_a") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_member_b_profiles_id_fk" FOREIGN KEY ("member_b") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_recipient_id_profiles_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_actions" ADD CONSTRAINT "moderator_actions_moderator_id_profiles_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_actions" ADD CONSTRAINT "moderator_actions_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_actions" ADD CONSTRAINT "moderator_actions_subject_id_profiles_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_actions" ADD CONSTRAINT "moderator_actions_undone_by_profiles_id_fk" FOREIGN KEY ("undone_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_subject_id_profiles_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passings" ADD CONSTRAINT "passings_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_pet_id_streams_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_profiles_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_progress" ADD CONSTRAINT "checklist_progress_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_id_streams_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stream_members" ADD CONSTRAINT "stream_members_member_id_profiles_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stream_members" ADD CONSTRAINT "stream_members_stream_id_streams_id_fk" FOREIGN KEY ("stream_id") REFERENCES "public"."streams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_discover" ON "profiles" USING btree ("stage",(('cancer' = any("conditions"))::int * 1 + ('kidney_disease' = any("conditions"))::int * 2 + ('heart_disease' = any("conditions"))::int * 4 + ('arthritis' = any("conditions"))::int * 8 + ('dementia' = any("conditions"))::int * 16 + ('diabetes' = any("conditions"))::int * 32 + ('other' = any("conditions"))::int * 64),"id") WHERE "profiles"."discoverable";--> statement-breakpoint
CREATE INDEX "sessions_member" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "allowance_uses_subject" ON "allowance_uses" USING btree ("subject","name","expires_at");--> statement-breakpoint
CREATE INDEX "assessments_rev" ON "assessments" USING btree ("pet_id","rev");--> statement-breakpoint
CREATE INDEX "breathing_rates_rev" ON "breathing_rates" USING btree ("pet_id","rev");--> statement-breakpoint
CREATE INDEX "doses_rev" ON "doses" USING btree ("pet_id","rev");--> statement-breakpoint
CREATE INDEX "symptoms_rev" ON "symptoms" USING btree ("pet_id","rev");--> statement-breakpoint
CREATE INDEX "weights_rev" ON "weights" USING btree ("pet_id","rev");--> statement-breakpoint
CREATE INDEX "circle_members_member" ON "circle_members" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "invites_pet" ON "invites" USING btree ("pet_id");--> statement-breakpoint
CREATE INDEX "comments_post" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_newest" ON "posts" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "posts_condition" ON "posts" USING btree ("condition","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_type" ON "posts" USING btree ("type","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_condition_type" ON "posts" USING btree ("condition","type","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_author" ON "posts" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_pet" ON "posts" USING btree ("pet_id") WHERE pet_id is not null;--> statement-breakpoint
CREATE INDEX "posts_photos" ON "posts" USING gin ("photo_keys");--> statement-breakpoint
CREATE INDEX "posts_words" ON "posts" USING gin ("words");--> statement-breakpoint
CREATE INDEX "reactions_user" ON "reactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "favourite_marks_rev" ON "favourite_marks" USING btree ("user_id","rev");--> statement-breakpoint
CREATE INDEX "favourites_rev" ON "favourites" USING btree ("user_id","rev");--> statement-breakpoint
CREATE INDEX "sign_notices_rev" ON "sign_notices" USING btree ("user_id","rev");--> statement-breakpoint
CREATE INDEX "signs_rev" ON "signs" USING btree ("user_id","rev");--> statement-breakpoint
CREATE INDEX "vet_questions_rev" ON "vet_questions" USING btree ("user_id","rev");--> statement-breakpoint
CREATE INDEX "memories_rev" ON "memories" USING btree ("pet_id","rev");--> statement-breakpoint
CREATE INDEX "memories_photo" ON "memories" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "milestones_rev" ON "milestones" USING btree ("pet_id","rev");--> statement-breakpoint
CREATE INDEX "tributes_cover" ON "tributes" USING btree ("cover_key");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_pair" ON "conversations" USING btree ("member_a","member_b");--> statement-breakpoint
CREATE INDEX "conversations_member_b" ON "conversations" USING btree ("member_b");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_order" ON "messages" USING btree ("conversation_id","seq");--> statement-breakpoint
CREATE INDEX "messages_sender" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_recipient" ON "messages" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("recipient_id","conversation_id") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "blocks_newest" ON "blocks" USING btree ("blocker_id","created_at","blocked_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "moderator_actions_newest" ON "moderator_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moderator_actions_target" ON "moderator_actions" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "moderator_actions_subject" ON "moderator_actions" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "moderator_actions_report" ON "moderator_actions" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("target_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_subject" ON "reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "reports_closed_by" ON "reports" USING btree ("closed_by");--> statement-breakpoint
CREATE INDEX "reports_photos" ON "reports" USING gin ((content -> 'photoKeys'));--> statement-breakpoint
CREATE INDEX "pets_photo" ON "pets" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "pets_owner" ON "pets" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_uploader" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "checklist_progress_rev" ON "checklist_progress" USING btree ("user_id","rev");--> statement-breakpoint
CREATE INDEX "device_tokens_member" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_session" ON "device_tokens" USING btree ("session_hash");--> statement-breakpoint
CREATE INDEX "pins_rev" ON "pins" USING btree ("user_id","rev");--> statement-breakpoint
CREATE INDEX "tasks_rev" ON "tasks" USING btree ("user_id","rev");--> statement-breakpoint
CREATE INDEX "stream_members_stream" ON "stream_members" USING btree ("stream_id");