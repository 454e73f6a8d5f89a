-- Whether people who are not friends have it in their lists: whole, and meant for everyone.
ALTER TABLE moments RENAME COLUMN fully_unlocked TO listed_for_all;
ALTER TABLE moments ADD COLUMN audience TEXT NOT NULL DEFAULT 'everyone'
  CHECK (audience IN ('everyone', 'friends'));

-- Posted before the owner's 18th birthday had begun in every time zone. That takes in every
-- moment of someone who is under 18 now, without asking SQLite for the time.
UPDATE moments SET audience = 'friends', listed_for_all = 0
WHERE date(created_at / 1000, 'unixepoch', '-12 hours')
  < (SELECT date(birth_date, '+18 years') FROM users WHERE pk = moments.owner);

-- Since when a moment has been hidden by reports or removed, so that the time can be returned.
ALTER TABLE moments ADD COLUMN hidden_at INTEGER;
UPDATE moments SET hidden_at = (
  SELECT min(created_at) FROM reports WHERE moment = moments.pk AND status = 'open'
  GROUP BY reporter ORDER BY 1 LIMIT 1 OFFSET 2)
WHERE hidden;
UPDATE moments SET hidden_at = rejected_at WHERE rejection = 'removed';

-- Set while a moment that its owner deleted is kept for moderators.
ALTER TABLE moments ADD COLUMN withdrawn_at INTEGER;
CREATE INDEX moments_withdrawn ON moments (withdrawn_at) WHERE withdrawn_at IS NOT NULL;

ALTER TABLE moments ADD COLUMN tic_count INTEGER NOT NULL DEFAULT 0;
UPDATE moments SET tic_count = (SELECT count(*) FROM tics WHERE moment = moments.pk)
WHERE total_tic_minutes > 0;

ALTER TABLE moments ADD COLUMN lives INTEGER NOT NULL DEFAULT 1;
UPDATE moments SET lives = 1 + (
  SELECT count(*) FROM revivals WHERE user = moments.owner AND moment = moments.pk)
WHERE revived_at IS NOT NULL;

-- The time that the moment had left just before this tic. Null for tics from format 1.
ALTER TABLE tics ADD COLUMN left_sec INTEGER;
