export const ROUTE_RISK_MIGRATION = `
  CREATE TABLE hazard_cell (
    key TEXT PRIMARY KEY,
    etag TEXT,
    checked_at_ms INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    hazards_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE alert_log (
    id TEXT PRIMARY KEY,
    driver_id TEXT NOT NULL,
    hazard_id TEXT NOT NULL,
    fired_at_ms INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE disclaimer_acceptance (
    driver_id TEXT NOT NULL,
    version TEXT NOT NULL,
    accepted_at_ms INTEGER NOT NULL,
    PRIMARY KEY (driver_id, version)
  ) STRICT;
`;
