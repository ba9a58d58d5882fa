-- These triggers announce what a participant or an operator changes. Imports announce their change set.
CREATE FUNCTION publish_sync_required(participant_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_event(json_build_object('type', 'syncRequired', 'participantIds', ARRAY[$1]))
  WHERE EXISTS (SELECT FROM auth_session WHERE auth_session.participant_id = $1);
END
$$;

CREATE FUNCTION publish_changed_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'participant' THEN
      PERFORM publish_sync_required(NEW.id);
    WHEN 'device_token' THEN
      PERFORM publish_sync_required(participant_id) FROM auth_session
      WHERE id IN (OLD.auth_session_id, NEW.auth_session_id) AND OLD IS DISTINCT FROM NEW;
    WHEN 'auth_session' THEN
      PERFORM publish_sync_required(OLD.participant_id) FROM device_token WHERE auth_session_id = OLD.id;
    ELSE
      PERFORM publish_sync_required(coalesce(NEW.participant_id, OLD.participant_id));
  END CASE;
  RETURN OLD;
END
$$;

-- updated_at stands for the columns of the participant record.
CREATE TRIGGER publish_changed_row AFTER UPDATE ON participant
FOR EACH ROW WHEN ((OLD.updated_at, OLD.locale) IS DISTINCT FROM (NEW.updated_at, NEW.locale))
EXECUTE FUNCTION publish_changed_row();
CREATE TRIGGER publish_changed_row AFTER UPDATE ON account
FOR EACH ROW WHEN (
  (OLD.updated_at, OLD.chosen_locale, OLD.push_reminders, OLD.push_messages, OLD.push_evaluations, OLD.email_messages)
  IS DISTINCT FROM
  (NEW.updated_at, NEW.chosen_locale, NEW.push_reminders, NEW.push_messages, NEW.push_evaluations, NEW.email_messages)
) EXECUTE FUNCTION publish_changed_row();

CREATE TRIGGER publish_changed_row AFTER INSERT OR UPDATE OR DELETE ON wishlist_item
FOR EACH ROW EXECUTE FUNCTION publish_changed_row();
CREATE TRIGGER publish_changed_row AFTER INSERT OR UPDATE OR DELETE ON evaluation_response
FOR EACH ROW EXECUTE FUNCTION publish_changed_row();
CREATE TRIGGER publish_changed_row AFTER INSERT OR UPDATE OR DELETE ON device_token
FOR EACH ROW EXECUTE FUNCTION publish_changed_row();
-- Once the deletion has cascaded to device_token, its participant can no longer be found.
CREATE TRIGGER publish_changed_row BEFORE DELETE ON auth_session
FOR EACH ROW EXECUTE FUNCTION publish_changed_row();

-- Marks a document that appears through the passing of time, with no write that could announce it.
ALTER TABLE document ADD is_scheduled boolean NOT NULL DEFAULT false;
CREATE INDEX ON document (published_at) WHERE is_scheduled;

CREATE FUNCTION mark_document_scheduled() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.is_scheduled = true;
  RETURN NEW;
END
$$;

CREATE TRIGGER mark_document_scheduled BEFORE INSERT OR UPDATE OF published_at ON document
FOR EACH ROW WHEN (NEW.published_at > now()) EXECUTE FUNCTION mark_document_scheduled();

UPDATE document SET is_scheduled = true WHERE published_at > now();
