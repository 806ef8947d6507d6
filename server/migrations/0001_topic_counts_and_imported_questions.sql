ALTER TABLE "topics" ADD COLUMN "question_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "question_imports" ADD COLUMN "question_ids" text[];