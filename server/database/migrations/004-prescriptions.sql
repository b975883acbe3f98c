CREATE TABLE prescription_requests (
  -- The order of arrival.
  seq INTEGER PRIMARY KEY,
  -- Made on the device, so that an upload sent twice is stored once.
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  pharmacy_id TEXT NOT NULL REFERENCES pharmacies (id),
  image_count INTEGER NOT NULL,
  pickup_at INTEGER,
  note TEXT NOT NULL,
  status TEXT NOT NULL,
  reject_reason TEXT,
  created_at INTEGER NOT NULL,
  -- When it was picked up, rejected or cancelled.
  closed_at INTEGER
) STRICT;

CREATE INDEX prescription_requests_by_user
ON prescription_requests (user_id, seq);

-- A store's queue, without its years of closed requests.
CREATE INDEX prescription_requests_in_queue
ON prescription_requests (pharmacy_id, seq) WHERE closed_at IS NULL;

CREATE TABLE prescription_images (
  request_id TEXT NOT NULL REFERENCES prescription_requests (id) ON DELETE CASCADE,
  -- From 1.
  position INTEGER NOT NULL,
  -- Before `jpeg`, so that a list reads it without reading past the large one.
  thumbnail BLOB NOT NULL,
  jpeg BLOB NOT NULL,
  PRIMARY KEY (request_id, position)
) STRICT;

-- The latest change to each request, for its sender's devices to catch up on.
CREATE TABLE request_events (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- An instant, made unique; see events/store.js.
  id INTEGER NOT NULL,
  request_id TEXT NOT NULL UNIQUE REFERENCES prescription_requests (id) ON DELETE CASCADE,
  status TEXT NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT, WITHOUT ROWID;
