CREATE TABLE users (
  id TEXT PRIMARY KEY,
  role TEXT NOT NULL CHECK (role IN ('patient', 'staff')),
  email TEXT UNIQUE,
  password_hash TEXT,
  -- The third-party ID: its issuer, a space, and its subject.
  auth_subject TEXT UNIQUE,
  store_id TEXT REFERENCES pharmacies (id),
  member_no TEXT UNIQUE REFERENCES members (member_no),
  created_at INTEGER NOT NULL,
  CHECK ((role = 'staff') = (store_id IS NOT NULL))
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

-- Digests of random ids, which say nothing about anyone. They tell a deleted
-- account, whose devices are wiped, from one that a restored backup predates.
CREATE TABLE deleted_accounts (digest TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE failed_attempts (
  digest TEXT NOT NULL,
  user_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX failed_attempts_by_digest ON failed_attempts (digest, expires_at);
CREATE INDEX failed_attempts_by_expiry ON failed_attempts (expires_at);

-- Visits to the third-party ID service that are under way.
CREATE TABLE id_flows (
  state TEXT PRIMARY KEY,
  verifier TEXT NOT NULL,
  nonce TEXT NOT NULL,
  secret_digest TEXT NOT NULL,
  return_url TEXT NOT NULL,
  -- The account that is being linked; null when signing in.
  user_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  code_digest TEXT UNIQUE,
  auth_subject TEXT,
  expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX id_flows_by_expiry ON id_flows (expires_at);
