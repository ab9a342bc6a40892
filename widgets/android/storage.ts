import { File, Paths } from 'expo-file-system';
import type { Timeline } from '../timeline';

const timelineFile = (): File => new File(Paths.document, 'widget-timeline.json');

export function writeTimeline(timeline: Timeline): void {
  timelineFile().write(JSON.stringify(timeline));
}

export function readTimeline(): Timeline {
  const file = timelineFile();
  return file.exists ? (JSON.parse(file.textSync()) as Timeline) : [];
}
