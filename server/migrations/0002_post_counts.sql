CREATE FUNCTION count_reaction() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  given reaction_kind := coalesce(NEW.kind, OLD.kind);
BEGIN
  UPDATE posts
  SET thank_count = thank_count + step * (given = 'thank_you')::integer,
      metoo_count = metoo_count + step * (given = 'me_too')::integer
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_reaction AFTER INSERT OR DELETE ON reactions
FOR EACH ROW EXECUTE FUNCTION count_reaction();
--> statement-breakpoint
-- A hidden comment is not counted. OLD is null in an insert, and NEW in a delete.
CREATE FUNCTION count_comment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts
  SET comment_count = comment_count + (NEW.hidden IS FALSE)::integer - (OLD.hidden IS FALSE)::integer
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_comment AFTER INSERT OR DELETE OR UPDATE OF hidden ON comments
FOR EACH ROW EXECUTE FUNCTION count_comment();
--> statement-breakpoint
-- What a deleted member wrote may stand. Their photos, pet links, name and bio may not.
CREATE FUNCTION unlink_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET author_id = NULL, photo_keys = '{}', pet_id = NULL WHERE author_id = OLD.id;
  -- Left to their cascade, these would still be named by an action that the same deletion updates.
  DELETE FROM reports WHERE reporter_id = OLD.id;
  DELETE FROM reports WHERE subject_id = OLD.id AND target_type = 'profile';
  UPDATE reports SET subject_id = NULL, content = content - 'photoKeys' WHERE subject_id = OLD.id;
  RETURN OLD;
END $$;
--> statement-breakpoint
CREATE TRIGGER unlink_member BEFORE DELETE ON profiles
FOR EACH ROW EXECUTE FUNCTION unlink_member();
