-- Format 1 did not record when a request was declined, so its 30 days run from the asking.
ALTER TABLE friend_requests ADD COLUMN declined_at INTEGER;
UPDATE friend_requests SET declined_at = created_at WHERE status = 'declined';

-- A suspended friend is in no list, and so in no count.
DROP TRIGGER count_new_friend;
DROP TRIGGER count_lost_friend;
CREATE TRIGGER count_new_friend AFTER INSERT ON friend_spans
WHEN (SELECT suspended_at IS NULL FROM users WHERE pk = new.friend) BEGIN
  UPDATE users SET friends_count = friends_count + 1 WHERE pk = new.user;
END;
CREATE TRIGGER count_lost_friend AFTER UPDATE OF until ON friend_spans
WHEN (SELECT suspended_at IS NULL FROM users WHERE pk = new.friend) BEGIN
  UPDATE users SET friends_count = friends_count - 1 WHERE pk = new.user;
END;
CREATE TRIGGER count_suspended_friend AFTER UPDATE OF suspended_at ON users
WHEN (old.suspended_at IS NULL) != (new.suspended_at IS NULL) BEGIN
  UPDATE users SET friends_count = friends_count + iif(new.suspended_at IS NULL, 1, -1)
  WHERE pk IN (SELECT friend FROM friends WHERE user = new.pk);
END;
UPDATE users SET friends_count = (
  SELECT count(*) FROM friends f JOIN users other ON other.pk = f.friend
  WHERE f.user = users.pk AND other.suspended_at IS NULL)
WHERE pk IN (SELECT friend FROM friends WHERE user IN (
  SELECT pk FROM users WHERE suspended_at IS NOT NULL));

CREATE INDEX users_moderating ON users (pk) WHERE is_moderator;

DROP INDEX reports_open;
CREATE INDEX reports_open ON reports (target, moment) WHERE status = 'open';
CREATE INDEX reports_on_moment ON reports (moment) WHERE moment IS NOT NULL;
CREATE INDEX reports_by_reporter ON reports (reporter);
CREATE INDEX reports_by_target ON reports (target);

-- Whom a decision concerned, and why it was made.
ALTER TABLE moderation_log ADD COLUMN person INTEGER REFERENCES users;
ALTER TABLE moderation_log ADD COLUMN reason TEXT;
UPDATE moderation_log SET person = coalesce(
  (SELECT pk FROM users WHERE id = subject_id),
  (SELECT owner FROM moments WHERE id = subject_id),
  (SELECT owner FROM avatars WHERE id = subject_id),
  (SELECT target FROM reports WHERE id = subject_id));
UPDATE moderation_log SET reason = (
  SELECT 'Reported for ' || group_concat(DISTINCT r.reason) FROM reports r
  WHERE r.target = person AND r.created_at <= moderation_log.created_at AND CASE action
    WHEN 'dismiss' THEN r.id = subject_id
    WHEN 'remove' THEN r.moment = (SELECT pk FROM moments WHERE id = subject_id)
    WHEN 'suspend' THEN r.status != 'dismissed' END);
CREATE INDEX moderation_log_by_person ON moderation_log (person);
CREATE INDEX moderation_log_by_subject ON moderation_log (subject_id);

-- The hash of the code in the link that makes a first moderator. At most one row.
CREATE TABLE moderator_offer (code_hash TEXT NOT NULL) STRICT;

-- Holds a row while purged text may still lie in the database's files.
CREATE TABLE scrub_due (due INTEGER PRIMARY KEY) STRICT;
INSERT INTO scrub_due SELECT 1 FROM users WHERE auth_subject IS NULL LIMIT 1;
