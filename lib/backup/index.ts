// One chunk, loaded when a backup is first saved or opened.
export { formatBackup, parseBackup } from './format';
export { mergeBackup, readReaderData } from './storage';
