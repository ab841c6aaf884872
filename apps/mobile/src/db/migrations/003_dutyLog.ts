export const DUTY_LOG_MIGRATION = `
  CREATE TABLE log_event (
    id TEXT PRIMARY KEY,
    fleet_id TEXT NOT NULL,
    driver_id TEXT,
    type TEXT NOT NULL,
    start_at_ms INTEGER NOT NULL,
    edited_from TEXT,
    json TEXT NOT NULL
  ) STRICT;

  CREATE INDEX log_event_by_driver ON log_event (driver_id, start_at_ms);
  CREATE INDEX log_event_by_type ON log_event (type, start_at_ms);
  CREATE INDEX log_event_edits ON log_event (driver_id, edited_from) WHERE edited_from IS NOT NULL;
`;
