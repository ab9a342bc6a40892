import type { LocalDate } from '../clock';

/** Entry n takes the database from version n to n + 1. Append only: never edit a released one. */
export const MIGRATIONS: readonly ((today: LocalDate) => string)[] = [
  () => `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT NOT NULL,
    selected_topic_ids TEXT NOT NULL CHECK (json_array_length(selected_topic_ids) > 0),
    include_user_quotes INTEGER NOT NULL,
    theme TEXT NOT NULL,
    text_scale REAL NOT NULL,
    card_style_id INTEGER NOT NULL,
    widget_style_id INTEGER NOT NULL,
    onboarding_done INTEGER NOT NULL
  );
  CREATE TABLE user_quote (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    author TEXT,
    topic_id TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE TABLE favorite (
    quote_ref TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL
  );
  CREATE TABLE daily_pick (
    date TEXT PRIMARY KEY,
    quote_ref TEXT NOT NULL,
    cycle_no INTEGER NOT NULL,
    fixed INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE plan_basis (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    date TEXT NOT NULL,
    pool TEXT NOT NULL
  );
  CREATE TABLE reminder (
    id TEXT PRIMARY KEY,
    time TEXT NOT NULL UNIQUE,
    enabled INTEGER NOT NULL
  );
  CREATE TABLE scheduled_notification (
    id TEXT PRIMARY KEY,
    due_at INTEGER NOT NULL,
    delivered INTEGER NOT NULL
  );
  `,
  // Version 1 counted every planned day that had passed as seen, so those stay seen.
  (today) => `
  ALTER TABLE daily_pick RENAME COLUMN fixed TO status;
  UPDATE daily_pick SET status = 2 WHERE status = 0 AND date < '${today}';
  ALTER TABLE settings ADD COLUMN draw_from TEXT NOT NULL DEFAULT 'topics';
  ALTER TABLE settings ADD COLUMN widget_offer_date TEXT;
  ALTER TABLE settings ADD COLUMN widget_offer_dismissed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE settings ADD COLUMN last_backup_date TEXT;
  ALTER TABLE settings ADD COLUMN backup_hint_shown INTEGER NOT NULL DEFAULT 0;
  CREATE TABLE replaced_pick (
    date TEXT NOT NULL,
    quote_ref TEXT NOT NULL,
    cycle_no INTEGER NOT NULL,
    PRIMARY KEY (date, quote_ref)
  ) WITHOUT ROWID;
  CREATE TABLE hidden (
    ref TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL
  );
  CREATE TABLE last_refresh (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    zone TEXT NOT NULL,
    widget_placed INTEGER NOT NULL
  );
  `,
];
