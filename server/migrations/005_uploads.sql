-- What an Idempotency-Key was first sent with, or that its draft was discarded.
CREATE TABLE upload_keys (
  owner INTEGER NOT NULL REFERENCES users,
  key TEXT NOT NULL,
  fields_digest TEXT, -- null once discarded
  created_at INTEGER NOT NULL,
  PRIMARY KEY (owner, key)
) STRICT, WITHOUT ROWID;
CREATE INDEX upload_keys_by_age ON upload_keys (created_at);
