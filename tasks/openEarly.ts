import { openDatabase } from '@/lib/db/connection';

// The database opens on its own thread while the router loads. A failure is reported by launch().
openDatabase().catch(() => {});
