-- What the operator imports: the chain's stores, members and products.

CREATE TABLE pharmacies (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  city TEXT NOT NULL,
  address TEXT NOT NULL,
  hours TEXT NOT NULL,
  accepts_prescriptions INTEGER NOT NULL
) STRICT;

CREATE TABLE members (
  member_no TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  birth_date TEXT NOT NULL
) STRICT;

CREATE TABLE products (
  code TEXT PRIMARY KEY,
  folded_name TEXT NOT NULL,
  -- The JSON that a lookup answers with.
  body TEXT NOT NULL
) STRICT;

CREATE INDEX products_by_name ON products (folded_name);
