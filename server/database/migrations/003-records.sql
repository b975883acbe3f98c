-- Each patient's notebook. The columns beside `body` exist to be searched.
CREATE TABLE records (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  kind TEXT NOT NULL,
  -- Marks and notes only.
  date TEXT,
  -- A medicine's own id, or the medicine that a part or a mark belongs to.
  medicine_id TEXT,
  -- Courses only; '9999-12-31' while ongoing.
  end_date TEXT,
  -- A digest of the last version whose far-future stamp the server replaced.
  restamped TEXT,
  body TEXT NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT;

CREATE UNIQUE INDEX records_by_seq ON records (user_id, seq);

CREATE INDEX records_by_date ON records (user_id, date) WHERE date IS NOT NULL;

CREATE INDEX records_by_end_date ON records (user_id, end_date)
WHERE end_date IS NOT NULL;

-- A medicine and its parts, without its years of marks.
CREATE INDEX records_by_medicine ON records (user_id, medicine_id)
WHERE date IS NULL;

-- How far each run of the server took each notebook; see sync/cursors.js.
CREATE TABLE sync_runs (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  run TEXT NOT NULL,
  head INTEGER NOT NULL,
  PRIMARY KEY (user_id, run)
) STRICT, WITHOUT ROWID;
