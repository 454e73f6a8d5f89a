-- Times are milliseconds since 1970, always supplied by the server's clock.
-- `pk` joins rows inside the database; `id` is the UUID that the API shows.

CREATE TABLE users (
  pk INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  auth_subject TEXT UNIQUE,
  password_hash TEXT,
  handle TEXT UNIQUE,
  display_name TEXT,
  avatar_key TEXT,
  birth_date TEXT,
  invite_code TEXT UNIQUE,
  friends_count INTEGER NOT NULL DEFAULT 0,
  notify_tics INTEGER NOT NULL DEFAULT 1,
  notify_ending_soon INTEGER NOT NULL DEFAULT 1,
  notify_theme INTEGER NOT NULL DEFAULT 1,
  is_moderator INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  suspended_at INTEGER,
  deleted_at INTEGER,
  active INTEGER GENERATED ALWAYS AS (suspended_at IS NULL AND deleted_at IS NULL)
) STRICT;
CREATE INDEX users_to_purge ON users (deleted_at)
  WHERE deleted_at IS NOT NULL AND auth_subject IS NOT NULL;
CREATE INDEX users_suspended ON users (pk) WHERE suspended_at IS NOT NULL;

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  cookie_hash TEXT NOT NULL UNIQUE,
  scope TEXT NOT NULL CHECK (scope IN ('app', 'moderation')),
  user INTEGER NOT NULL REFERENCES users,
  last_used_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user);
CREATE INDEX sessions_by_use ON sessions (last_used_at);

CREATE TABLE device_tokens (
  session TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token TEXT NOT NULL UNIQUE,
  platform TEXT NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE friend_requests (
  pk INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  requester INTEGER NOT NULL REFERENCES users,
  addressee INTEGER NOT NULL REFERENCES users,
  status TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
  created_at INTEGER NOT NULL,
  UNIQUE (requester, addressee)
) STRICT;
CREATE INDEX friend_requests_received ON friend_requests (addressee, status);

-- A friendship is stored in both directions, from one version of the friend graph until
-- another. A feed is sorted by the version at its first page, so its pages neither repeat
-- nor skip when friendships change.
CREATE TABLE friend_graph (version INTEGER NOT NULL) STRICT;
INSERT INTO friend_graph VALUES (0);

CREATE TABLE friend_spans (
  user INTEGER NOT NULL REFERENCES users,
  friend INTEGER NOT NULL REFERENCES users,
  since INTEGER NOT NULL,
  until INTEGER,
  ended_at INTEGER,
  PRIMARY KEY (user, friend, since)
) STRICT, WITHOUT ROWID;
CREATE INDEX friend_spans_ended ON friend_spans (ended_at) WHERE ended_at IS NOT NULL;
CREATE VIEW friends AS SELECT user, friend FROM friend_spans WHERE until IS NULL;

CREATE TRIGGER count_new_friend AFTER INSERT ON friend_spans BEGIN
  UPDATE users SET friends_count = friends_count + 1 WHERE pk = new.user;
END;
CREATE TRIGGER count_lost_friend AFTER UPDATE OF until ON friend_spans BEGIN
  UPDATE users SET friends_count = friends_count - 1 WHERE pk = new.user;
END;

CREATE TABLE blocks (
  blocker INTEGER NOT NULL REFERENCES users,
  blocked INTEGER NOT NULL REFERENCES users,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (blocker, blocked)
) STRICT, WITHOUT ROWID;
CREATE INDEX blocks_received ON blocks (blocked);

CREATE TABLE themes (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE,
  prompt TEXT NOT NULL,
  reveal_at INTEGER NOT NULL,
  announced INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE moments (
  pk INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  owner INTEGER NOT NULL REFERENCES users,
  owner_active INTEGER NOT NULL DEFAULT 1,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'peek')),
  status TEXT NOT NULL CHECK (status IN ('pending', 'live', 'rejected', 'expired', 'deleted')),
  held INTEGER NOT NULL DEFAULT 0,
  hidden INTEGER NOT NULL DEFAULT 0,
  width INTEGER,
  height INTEGER,
  placeholder TEXT,
  duration_sec INTEGER,
  overlay_text TEXT,
  mentions TEXT, -- JSON array of user pks
  theme_id TEXT REFERENCES themes,
  created_at INTEGER NOT NULL,
  published_at INTEGER,
  revived_at INTEGER,
  listed_at INTEGER NOT NULL, -- the latest of the three times above
  expires_at INTEGER,
  ending_soon_sent INTEGER NOT NULL DEFAULT 0,
  total_tic_minutes INTEGER NOT NULL DEFAULT 0,
  fully_unlocked INTEGER NOT NULL,
  rejection TEXT,
  rejected_at INTEGER,
  idempotency_key TEXT
) STRICT;
-- No index holds a column that a tic changes, which keeps a tic's commit small.
CREATE INDEX moments_by_owner ON moments (owner, status);
CREATE UNIQUE INDEX moments_once ON moments (owner, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX moments_shown_by_owner ON moments (owner, listed_at, fully_unlocked)
  WHERE status = 'live' AND hidden = 0 AND owner_active = 1;
CREATE INDEX moments_shown_by_time ON moments (listed_at, pk, owner, fully_unlocked)
  WHERE status = 'live' AND hidden = 0 AND owner_active = 1;
CREATE INDEX moments_unshown ON moments (owner, listed_at)
  WHERE status IN ('pending', 'rejected') OR (status = 'live' AND hidden = 1);
CREATE INDEX moments_live ON moments (listed_at) WHERE status = 'live';
CREATE INDEX moments_rejected ON moments (pk, rejected_at) WHERE status = 'rejected';
CREATE INDEX moments_held ON moments (pk) WHERE status = 'pending' AND held = 1;

CREATE TRIGGER follow_owner AFTER UPDATE OF suspended_at, deleted_at ON users BEGIN
  UPDATE moments SET owner_active = new.active WHERE owner = new.pk;
END;

CREATE TABLE tics (
  moment INTEGER NOT NULL REFERENCES moments,
  giver INTEGER NOT NULL REFERENCES users,
  level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 4),
  minutes INTEGER NOT NULL,
  running_total INTEGER NOT NULL, -- the moment's minutes with this tic: its order and id
  created_at INTEGER NOT NULL,
  PRIMARY KEY (moment, giver)
) STRICT, WITHOUT ROWID;
CREATE INDEX tics_by_giver ON tics (giver, moment);

CREATE TABLE revivals (
  user INTEGER NOT NULL REFERENCES users,
  week_of TEXT NOT NULL,
  moment INTEGER NOT NULL REFERENCES moments,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (user, week_of)
) STRICT, WITHOUT ROWID;

CREATE TABLE avatars (
  pk INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  owner INTEGER NOT NULL REFERENCES users,
  status TEXT NOT NULL CHECK (status IN ('pending', 'held', 'rejected', 'approved')),
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX avatars_by_owner ON avatars (owner);
CREATE INDEX avatars_by_status ON avatars (status);

-- Uploads that still need encoding or the content check.
CREATE TABLE upload_jobs (
  media_id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'peek', 'avatar')),
  plan TEXT, -- JSON: how to encode a peek
  attempts INTEGER NOT NULL DEFAULT 0,
  run_at INTEGER NOT NULL
) STRICT;

-- Media folders that no row owns, on their way in or out. A start removes any left here.
CREATE TABLE loose_media (media_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE reports (
  pk INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  reporter INTEGER NOT NULL REFERENCES users,
  target INTEGER NOT NULL REFERENCES users,
  moment INTEGER REFERENCES moments,
  reason TEXT NOT NULL,
  note TEXT,
  status TEXT NOT NULL CHECK (status IN ('open', 'actioned', 'dismissed')),
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX reports_open ON reports (moment, reporter) WHERE status = 'open';

CREATE TABLE moderation_log (
  pk INTEGER PRIMARY KEY,
  moderator INTEGER NOT NULL REFERENCES users,
  action TEXT NOT NULL,
  subject_id TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
