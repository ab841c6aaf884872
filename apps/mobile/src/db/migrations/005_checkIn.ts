export const CHECK_IN_MIGRATION = `
  CREATE TABLE viewed_mark (
    event_id TEXT PRIMARY KEY,
    driver_id TEXT NOT NULL,
    viewed_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE event_comment (
    id TEXT PRIMARY KEY,
    driver_id TEXT NOT NULL,
    event_id TEXT NOT NULL,
    text TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE deferred_notice (
    event_id TEXT PRIMARY KEY,
    driver_id TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
`;
