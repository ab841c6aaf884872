export const CORE_MIGRATION = `
  CREATE TABLE stored_value (
    owner_id TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (owner_id, key)
  ) STRICT;

  CREATE TABLE token_state (
    driver_id TEXT PRIMARY KEY,
    issued_at_ms INTEGER NOT NULL,
    phase TEXT NOT NULL
  ) STRICT;

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    driver_id TEXT,
    fleet_id TEXT,
    parent_id TEXT,
    payload_json TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at_ms INTEGER NOT NULL DEFAULT 0,
    rejection_detail TEXT,
    CHECK ((driver_id IS NULL) <> (fleet_id IS NULL))
  ) STRICT;
`;
