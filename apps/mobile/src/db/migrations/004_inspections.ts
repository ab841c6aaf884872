export const INSPECTIONS_MIGRATION = `
  CREATE TABLE inspection_draft (
    id TEXT PRIMARY KEY,
    driver_id TEXT NOT NULL,
    json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE inspection (
    id TEXT PRIMARY KEY,
    driver_id TEXT NOT NULL,
    signed_at_ms INTEGER NOT NULL,
    json TEXT NOT NULL,
    -- Null for an inspection that was signed on another phone.
    signature TEXT
  ) STRICT;

  CREATE INDEX inspection_by_driver ON inspection (driver_id, signed_at_ms);
`;
