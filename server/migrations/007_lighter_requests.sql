-- It tripled the pages that renewing a session writes.
DROP INDEX sessions_by_use;

-- Kept in the order that they are listed in, tics need one index and not two.
CREATE TABLE tics_in_time (
  moment INTEGER NOT NULL REFERENCES moments,
  giver INTEGER NOT NULL REFERENCES users,
  level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 4),
  minutes INTEGER NOT NULL,
  running_total INTEGER NOT NULL, -- the moment's minutes with this tic, which is its id
  created_at INTEGER NOT NULL,
  left_sec INTEGER, -- what the moment had left just before. Null for tics from format 1
  PRIMARY KEY (moment, created_at, running_total, giver)
) STRICT, WITHOUT ROWID;
INSERT INTO tics_in_time
SELECT moment, giver, level, minutes, running_total, created_at, left_sec FROM tics;
DROP TABLE tics;
ALTER TABLE tics_in_time RENAME TO tics;
CREATE UNIQUE INDEX tics_by_giver ON tics (giver, moment);

-- How many avatars a person has sent, which numbers the next.
ALTER TABLE users ADD COLUMN avatars_sent INTEGER NOT NULL DEFAULT 0;
