-- What staff publish for a patient's app to import.
CREATE TABLE dispensings (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  member_no TEXT NOT NULL REFERENCES members (member_no),
  store_id TEXT NOT NULL REFERENCES pharmacies (id),
  -- Chosen by the sender, so that sending again publishes nothing more.
  key TEXT NOT NULL,
  -- A digest of what was sent under that key.
  digest TEXT NOT NULL,
  -- Rises with each change for one patient; a pull's cursor.
  seq INTEGER NOT NULL,
  published_at INTEGER NOT NULL,
  withdrawn_at INTEGER,
  -- JSON of the date, the prescriber and the lines.
  body TEXT NOT NULL,
  UNIQUE (store_id, key)
) STRICT;

CREATE UNIQUE INDEX dispensings_by_seq ON dispensings (user_id, seq);

CREATE INDEX dispensings_by_store ON dispensings (store_id, published_at);

CREATE INDEX dispensings_by_member ON dispensings (store_id, member_no, published_at);
