CREATE TYPE "public"."language" AS ENUM('hi', 'en');--> statement-breakpoint
CREATE TYPE "public"."attempt_kind" AS ENUM('mock', 'live', 'practice', 'daily', 'retry');--> statement-breakpoint
CREATE TYPE "public"."attempt_state" AS ENUM('in_progress', 'submitted', 'auto_submitted', 'ranked');--> statement-breakpoint
CREATE TYPE "public"."level" AS ENUM('easy', 'medium', 'hard', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."mock_status" AS ENUM('draft', 'published');--> statement-breakpoint
CREATE TYPE "public"."question_status" AS ENUM('draft', 'published', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."import_state" AS ENUM('uploaded', 'running', 'completed', 'rejected', 'failed');--> statement-breakpoint
CREATE TYPE "public"."live_exam_stage" AS ENUM('scheduled', 'closed', 'ranked', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('wrong_answer', 'wrong_question', 'translation_error', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'accepted', 'rejected');--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"use_count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"try_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"language" "language" DEFAULT 'en' NOT NULL,
	"target_exam_ids" text[] DEFAULT '{}' NOT NULL,
	"is_editor" boolean DEFAULT false NOT NULL,
	"free_mocks_used" integer DEFAULT 0 NOT NULL,
	"free_live_used" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"attempt_id" uuid NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	"client_seq" integer NOT NULL,
	"time_spent_ms" integer NOT NULL,
	"question_index" smallint NOT NULL,
	"chosen_index" smallint,
	"marked_for_review" boolean NOT NULL,
	CONSTRAINT "answers_attempt_id_question_index_pk" PRIMARY KEY("attempt_id","question_index"),
	CONSTRAINT "answers_chosen_index_range" CHECK (chosen_index between 0 and 3)
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "attempt_kind" NOT NULL,
	"ref_id" text NOT NULL,
	"level" "level",
	"client_id" uuid,
	"snapshot_id" uuid NOT NULL,
	"section_choices" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"state" "attempt_state" DEFAULT 'in_progress' NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"timing_group_ends" timestamp (3) with time zone[] NOT NULL,
	"deadline" timestamp (3) with time zone,
	"answers_close_at" timestamp (3) with time zone,
	"submitted_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"score_units" integer,
	"negative_units" integer DEFAULT 0 NOT NULL,
	"correct_count" smallint DEFAULT 0 NOT NULL,
	"wrong_count" smallint DEFAULT 0 NOT NULL,
	"is_sealed" boolean DEFAULT false NOT NULL,
	"is_compared" boolean DEFAULT false NOT NULL,
	"is_recorded" boolean DEFAULT false NOT NULL,
	"unlocked_level" "level",
	CONSTRAINT "attempts_userId_clientId_unique" UNIQUE("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "snapshot_questions" (
	"snapshot_id" uuid NOT NULL,
	"question_index" smallint NOT NULL,
	"question_id" text NOT NULL,
	"question_version" integer NOT NULL,
	"section_index" smallint NOT NULL,
	"timing_group_index" smallint NOT NULL,
	"correct_index" smallint,
	"correct_units" integer NOT NULL,
	"wrong_units" integer NOT NULL,
	CONSTRAINT "snapshot_questions_snapshot_id_question_index_pk" PRIMARY KEY("snapshot_id","question_index"),
	CONSTRAINT "snapshot_questions_questionId_snapshotId_unique" UNIQUE("question_id","snapshot_id")
);
--> statement-breakpoint
CREATE TABLE "test_snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" jsonb NOT NULL,
	"outline" jsonb NOT NULL,
	"marks_scale" integer NOT NULL,
	"max_score_units" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chapters" (
	"id" text PRIMARY KEY NOT NULL,
	"subject_id" text NOT NULL,
	"title" jsonb NOT NULL,
	"position" smallint NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exams" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"short_name" text NOT NULL,
	"conducting_body" jsonb NOT NULL,
	"official_url" text NOT NULL,
	"pattern" jsonb NOT NULL,
	"position" smallint NOT NULL,
	"seed_hash" text,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mock_questions" (
	"mock_id" text NOT NULL,
	"section_id" text NOT NULL,
	"position" smallint NOT NULL,
	"question_id" text NOT NULL,
	CONSTRAINT "mock_questions_mock_id_section_id_position_pk" PRIMARY KEY("mock_id","section_id","position"),
	CONSTRAINT "mock_questions_questionId_mockId_unique" UNIQUE("question_id","mock_id")
);
--> statement-breakpoint
CREATE TABLE "mock_tests" (
	"id" text PRIMARY KEY NOT NULL,
	"exam_id" text NOT NULL,
	"title" jsonb NOT NULL,
	"is_free" boolean DEFAULT true NOT NULL,
	"status" "mock_status" NOT NULL,
	"is_reserved" boolean DEFAULT false NOT NULL,
	"position" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "mock_tests_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_versions" (
	"question_id" text NOT NULL,
	"version" integer NOT NULL,
	"content" jsonb NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "question_versions_question_id_version_pk" PRIMARY KEY("question_id","version")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" text PRIMARY KEY NOT NULL,
	"topic_id" text NOT NULL,
	"level" "level" NOT NULL,
	"status" "question_status" NOT NULL,
	"version" integer NOT NULL,
	"group_id" text,
	"problem_type_id" text,
	"reserved_mock_id" text,
	"seed_hash" text,
	"external_id" text,
	"revision" integer DEFAULT 1 NOT NULL,
	"search_terms" "tsvector" DEFAULT '' NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "questions_external_id_unique" UNIQUE("external_id")
);
--> statement-breakpoint
CREATE TABLE "subjects" (
	"id" text PRIMARY KEY NOT NULL,
	"title" jsonb NOT NULL,
	"position" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "topics" (
	"id" text PRIMARY KEY NOT NULL,
	"chapter_id" text NOT NULL,
	"title" jsonb NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_import_chunks" (
	"import_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "question_import_chunks_import_id_chunk_index_pk" PRIMARY KEY("import_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "question_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"state" "import_state" DEFAULT 'uploaded' NOT NULL,
	"processed_row_count" integer DEFAULT 0 NOT NULL,
	"row_count" integer,
	"report" jsonb,
	"heartbeat_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_exams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mock_test_id" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"stage" "live_exam_stage" DEFAULT 'scheduled' NOT NULL,
	"snapshots" jsonb,
	"ranking_summary" jsonb,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "live_exams_positive_duration" CHECK (ends_at > starts_at)
);
--> statement-breakpoint
CREATE TABLE "live_rankings" (
	"live_exam_id" uuid NOT NULL,
	"attempt_id" uuid,
	"score_units" integer NOT NULL,
	"rank" integer NOT NULL,
	"percentile" numeric(5, 2) NOT NULL,
	CONSTRAINT "live_rankings_attempt_id_unique" UNIQUE("attempt_id")
);
--> statement-breakpoint
CREATE TABLE "live_registrations" (
	"live_exam_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"used_free_quota" boolean NOT NULL,
	CONSTRAINT "live_registrations_live_exam_id_user_id_pk" PRIMARY KEY("live_exam_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"reason" "report_reason" NOT NULL,
	"note" text NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"editor_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_by" uuid,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "answer_history" (
	"attempt_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	"time_spent_ms" integer NOT NULL,
	"is_correct" boolean NOT NULL,
	"is_analyzed" boolean NOT NULL,
	"question_id" text NOT NULL,
	"topic_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"user_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookmarks_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "daily_tests" (
	"user_id" uuid NOT NULL,
	"ist_date" date NOT NULL,
	"question_ids" text[] NOT NULL,
	"weak_topic_ids" text[] NOT NULL,
	CONSTRAINT "daily_tests_user_id_ist_date_pk" PRIMARY KEY("user_id","ist_date")
);
--> statement-breakpoint
CREATE TABLE "activation_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"plan_id" text NOT NULL,
	"duration_days" integer NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"purchase_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"plan_id" text NOT NULL,
	"redeemed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_snapshot_id_test_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."test_snapshots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshot_questions" ADD CONSTRAINT "snapshot_questions_snapshot_id_test_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."test_snapshots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshot_questions" ADD CONSTRAINT "snapshot_questions_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chapters" ADD CONSTRAINT "chapters_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chapters" ADD CONSTRAINT "chapters_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_questions" ADD CONSTRAINT "mock_questions_mock_id_mock_tests_id_fk" FOREIGN KEY ("mock_id") REFERENCES "public"."mock_tests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_questions" ADD CONSTRAINT "mock_questions_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_tests" ADD CONSTRAINT "mock_tests_exam_id_exams_id_fk" FOREIGN KEY ("exam_id") REFERENCES "public"."exams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_tests" ADD CONSTRAINT "mock_tests_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_reserved_mock_id_mock_tests_id_fk" FOREIGN KEY ("reserved_mock_id") REFERENCES "public"."mock_tests"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_chapter_id_chapters_id_fk" FOREIGN KEY ("chapter_id") REFERENCES "public"."chapters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_import_chunks" ADD CONSTRAINT "question_import_chunks_import_id_question_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."question_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_imports" ADD CONSTRAINT "question_imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_exams" ADD CONSTRAINT "live_exams_mock_test_id_mock_tests_id_fk" FOREIGN KEY ("mock_test_id") REFERENCES "public"."mock_tests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_exams" ADD CONSTRAINT "live_exams_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_rankings" ADD CONSTRAINT "live_rankings_live_exam_id_live_exams_id_fk" FOREIGN KEY ("live_exam_id") REFERENCES "public"."live_exams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_rankings" ADD CONSTRAINT "live_rankings_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_registrations" ADD CONSTRAINT "live_registrations_live_exam_id_live_exams_id_fk" FOREIGN KEY ("live_exam_id") REFERENCES "public"."live_exams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_registrations" ADD CONSTRAINT "live_registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_resolved_by_users_id_fk" FOREIGN KEY ("resolved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_history" ADD CONSTRAINT "answer_history_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_tests" ADD CONSTRAINT "daily_tests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_one_in_progress" ON "attempts" USING btree ("user_id","kind","ref_id") WHERE state = 'in_progress' and level is null;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_one_in_progress_per_level" ON "attempts" USING btree ("user_id","ref_id","level") WHERE state = 'in_progress' and level is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_one_live_or_daily" ON "attempts" USING btree ("user_id","kind","ref_id") WHERE kind in ('live', 'daily');--> statement-breakpoint
CREATE INDEX "attempts_user_id_submitted_at_index" ON "attempts" USING btree ("user_id","submitted_at");--> statement-breakpoint
CREATE INDEX "attempts_ref_id_kind_index" ON "attempts" USING btree ("ref_id","kind");--> statement-breakpoint
CREATE INDEX "attempts_snapshot_id_index" ON "attempts" USING btree ("snapshot_id");--> statement-breakpoint
CREATE INDEX "attempts_due_at_index" ON "attempts" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "question_versions_created_by_index" ON "question_versions" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "questions_topic_id_level_index" ON "questions" USING btree ("topic_id","level");--> statement-breakpoint
CREATE INDEX "questions_reserved_mock_id_index" ON "questions" USING btree ("reserved_mock_id");--> statement-breakpoint
CREATE INDEX "questions_group_id_index" ON "questions" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "questions_status_index" ON "questions" USING btree ("status");--> statement-breakpoint
CREATE INDEX "questions_updated_by_index" ON "questions" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "questions_updated_at_id_index" ON "questions" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "questions_search_terms_index" ON "questions" USING gin ("search_terms");--> statement-breakpoint
CREATE INDEX "question_imports_user_id_index" ON "question_imports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "live_exams_stage_ends_at_index" ON "live_exams" USING btree ("stage","ends_at");--> statement-breakpoint
CREATE INDEX "live_rankings_live_exam_id_index" ON "live_rankings" USING btree ("live_exam_id");--> statement-breakpoint
CREATE INDEX "live_registrations_user_id_index" ON "live_registrations" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("question_id","user_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_user_id_created_at_index" ON "reports" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_resolved_by_index" ON "reports" USING btree ("resolved_by");--> statement-breakpoint
CREATE INDEX "answer_history_attempt_id_index" ON "answer_history" USING btree ("attempt_id");--> statement-breakpoint
CREATE INDEX "answer_history_topic_totals" ON "answer_history" USING btree ("user_id","topic_id","is_analyzed","is_correct","answered_at","time_spent_ms");--> statement-breakpoint
CREATE INDEX "answer_history_user_id_question_id_answered_at_index" ON "answer_history" USING btree ("user_id","question_id","answered_at");--> statement-breakpoint
CREATE INDEX "bookmarks_user_id_created_at_index" ON "bookmarks" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "redemptions_user_id_index" ON "redemptions" USING btree ("user_id");--> statement-breakpoint
CREATE VIEW "public"."graded_questions" AS (
  select attempts.id as attempt_id, question.question_index, question.question_id,
    question.question_version, question.section_index, question.correct_units,
    answers.chosen_index, answers.answered_at, coalesce(answers.time_spent_ms, 0) as time_spent_ms,
    case answers.chosen_index = question.correct_index
      when true then 'correct' when false then 'wrong' else 'skipped' end as outcome,
    case answers.chosen_index = question.correct_index
      when true then question.correct_units when false then -question.wrong_units else 0
    end as score_units
  from attempts
  join snapshot_questions question on question.snapshot_id = attempts.snapshot_id
  left join answers
    on answers.attempt_id = attempts.id and answers.question_index = question.question_index);