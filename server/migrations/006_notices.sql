-- A page of a moment's tics starts where the last one ended, without reading the rest.
CREATE INDEX tics_in_order ON tics (moment, created_at, running_total);

-- When someone last turned a kind of notice back on. Nothing from before then is announced.
CREATE TABLE notices_resumed (
  user INTEGER NOT NULL REFERENCES users,
  kind TEXT NOT NULL,
  at INTEGER NOT NULL,
  PRIMARY KEY (user, kind)
) STRICT, WITHOUT ROWID;
