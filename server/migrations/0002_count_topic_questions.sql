-- Keeps topics.question_count equal to the number of questions of the topic. The triggers run once
-- per statement, because an import adds thousands of questions to one topic in one transaction.
CREATE FUNCTION count_topic_questions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    IF NOT EXISTS (SELECT topic_id FROM old_rows EXCEPT ALL SELECT topic_id FROM new_rows) THEN
      RETURN NULL;
    END IF;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    UPDATE topics SET question_count = question_count - row_count
    FROM (SELECT topic_id, count(*) AS row_count FROM old_rows GROUP BY topic_id) removed
    WHERE id = topic_id;
  END IF;
  IF TG_OP <> 'DELETE' THEN
    UPDATE topics SET question_count = question_count + row_count
    FROM (SELECT topic_id, count(*) AS row_count FROM new_rows GROUP BY topic_id) added
    WHERE id = topic_id;
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER count_inserted_questions AFTER INSERT ON questions
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_topic_questions();--> statement-breakpoint
CREATE TRIGGER count_updated_questions AFTER UPDATE ON questions
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_topic_questions();--> statement-breakpoint
CREATE TRIGGER count_deleted_questions AFTER DELETE ON questions
  REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_topic_questions();--> statement-breakpoint
UPDATE topics SET question_count = (SELECT count(*) FROM questions WHERE topic_id = topics.id);
