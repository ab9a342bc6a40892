import { parseSettings, type Settings } from '../settings';
import type { Database } from './connection';
import { isDamaged, selectRows } from './selectRows';

const COLUMNS: Record<keyof Settings, [name: string, type?: 'boolean' | 'json']> = {
  language: ['language'],
  selectedTopicIds: ['selected_topic_ids', 'json'],
  includeUserQuotes: ['include_user_quotes', 'boolean'],
  drawFrom: ['draw_from'],
  theme: ['theme'],
  textScale: ['text_scale'],
  cardStyleId: ['card_style_id'],
  widgetStyleId: ['widget_style_id'],
  onboardingDone: ['onboarding_done', 'boolean'],
  widgetOfferDate: ['widget_offer_date'],
  widgetOfferDismissed: ['widget_offer_dismissed', 'boolean'],
  lastBackupDate: ['last_backup_date'],
  backupHintShown: ['backup_hint_shown', 'boolean'],
};
const KEYS = Object.keys(COLUMNS) as (keyof Settings)[];
const NAMES = KEYS.map((key) => COLUMNS[key][0]).join();

/** Undefined for a value that cannot be read, which the schema then replaces. */
function decode(value: unknown, type?: 'boolean' | 'json'): unknown {
  if (type === 'boolean') return value === 0 || value === 1 ? value === 1 : undefined;
  try {
    return type === 'json' ? JSON.parse(String(value)) : value;
  } catch {
    return undefined;
  }
}

export async function readSettings(db: Database): Promise<Settings> {
  const [row] = await selectRows<unknown[]>(db, 'settings', NAMES);
  // With this table damaged, onboarding could never be finished.
  if (!row) return parseSettings({ onboardingDone: isDamaged('settings') });
  return parseSettings(
    Object.fromEntries(KEYS.map((key, at) => [key, decode(row[at], COLUMNS[key][1])])),
  );
}

/** Alters only the fields in `change`. The first write stores the defaults beside them. */
export async function writeSettings(db: Database, change: Partial<Settings>): Promise<void> {
  const first = parseSettings(change);
  const updates = KEYS.filter((key) => key in change).map((key) => {
    const [name] = COLUMNS[key];
    return `${name} = excluded.${name}`;
  });
  await db.runAsync(
    `INSERT INTO settings (id, ${NAMES}) VALUES (1, ${KEYS.map(() => '?').join()})
     ON CONFLICT DO UPDATE SET ${['id = 1', ...updates].join()}`,
    KEYS.map((key) => first[key]).map((value) =>
      Array.isArray(value) ? JSON.stringify(value) : value,
    ),
  );
}
