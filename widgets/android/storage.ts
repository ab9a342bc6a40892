import { File, Paths } from 'expo-file-system';
import type { Timeline } from '../timeline';

const timelineFile = (): File => new File(Paths.document, 'widget-timeline.json');

/** This process's latest timeline, which holds even if the disk was too full to store it. */
let latest: Timeline | undefined;

/** A file that is missing or damaged holds nothing, and the next refresh writes it again. */
function storedTimeline(): Timeline {
  try {
    const stored: unknown = JSON.parse(timelineFile().textSync());
    return Array.isArray(stored) ? stored : [];
  } catch {
    return [];
  }
}

export const readTimeline = (): Timeline => latest ?? storedTimeline();

export function isStored(timeline: Timeline): boolean {
  return JSON.stringify(storedTimeline()) === JSON.stringify(timeline);
}

export function keepInMemory(timeline: Timeline): void {
  latest = timeline;
}

/** Writes beside the file first, so that a full disk cannot cut the stored timeline short. */
export async function writeTimeline(timeline: Timeline): Promise<void> {
  const next = new File(Paths.document, 'widget-timeline.next.json');
  next.write(JSON.stringify(timeline));
  await next.move(timelineFile(), { overwrite: true });
}
