-- What an Idempotency-Key was first sent with, or that its draft was discarded.
CREATE TABLE upload_keys (
  owner INTEGER NOT NULL REFERENCES users,
  key TEXT NOT NULL,
  fields_digest TEXT, -- null once discarded
  created_at INTEGER NOT NULL,
  PRIMARY KEY (owner, key)
) STRICT, WITHOUT ROWID;
CREATE INDEX upload_keys_by_age ON upload_keys (created_at);

-- Uploads through tus that no moment has claimed yet. Each has a file of its id in incoming/.
CREATE TABLE resumable_uploads (
  id TEXT PRIMARY KEY,
  owner INTEGER NOT NULL REFERENCES users,
  size INTEGER NOT NULL,
  touched_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- What each upload of the last day takes from its sender's allowance.
CREATE TABLE upload_charges (
  id TEXT PRIMARY KEY,
  owner INTEGER NOT NULL REFERENCES users,
  bytes INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX upload_charges_by_owner ON upload_charges (owner, created_at);

ALTER TABLE upload_jobs ADD COLUMN owner INTEGER REFERENCES users;
-- A peek's job moves from 'openings' to 'rests' as the peek goes live.
ALTER TABLE upload_jobs ADD COLUMN lane TEXT NOT NULL DEFAULT 'pictures'
  CHECK (lane IN ('pictures', 'heavyPictures', 'openings', 'rests'));
-- Its place in the line. An account's jobs go to the back when one of them has had a turn.
ALTER TABLE upload_jobs ADD COLUMN place INTEGER NOT NULL DEFAULT 0;
-- Somebody is waiting to watch what it will make.
ALTER TABLE upload_jobs ADD COLUMN awaited INTEGER NOT NULL DEFAULT 0;
-- The attempts that failed while nothing was known to be down.
ALTER TABLE upload_jobs ADD COLUMN failures INTEGER NOT NULL DEFAULT 0;
ALTER TABLE upload_jobs ADD COLUMN set_aside_at INTEGER;
ALTER TABLE upload_jobs ADD COLUMN created_at INTEGER NOT NULL DEFAULT 0;
UPDATE upload_jobs SET created_at = run_at, lane = iif(kind = 'peek', 'openings', 'pictures'),
  owner = coalesce(
    (SELECT owner FROM moments WHERE id = media_id),
    (SELECT owner FROM avatars WHERE id = media_id));
CREATE INDEX upload_jobs_by_place ON upload_jobs (place);
CREATE INDEX upload_jobs_by_owner ON upload_jobs (owner);
