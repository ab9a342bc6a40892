import { openDatabase } from '@/lib/db/connection';

// The database opens on its own thread while the router loads. Whoever needs it meets any failure.
openDatabase().catch(() => {});
