-- Each patient's latest share code. A new one takes the row of the last.
CREATE TABLE shares (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL UNIQUE REFERENCES users (id) ON DELETE CASCADE,
  code TEXT NOT NULL UNIQUE REFERENCES used_codes (code) ON DELETE CASCADE,
  -- The patient's time zone, which says what "today" is in the record.
  zone TEXT NOT NULL,
  expires_at INTEGER NOT NULL,
  revoked INTEGER NOT NULL DEFAULT 0,
  opened_by_store_id TEXT REFERENCES pharmacies (id),
  opened_at INTEGER
) STRICT;

-- Codes that may not be given out again yet. They name nobody, so they can
-- outlast a deleted account, whose old code must not open someone else's record.
CREATE TABLE used_codes (
  code TEXT PRIMARY KEY,
  free_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX used_codes_by_expiry ON used_codes (free_at);
