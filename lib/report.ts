const KNOWN_CAUSES =
  /database or disk is full|disk I\/O error|database is locked|disk image is malformed|file is not a database|unable to open database|constraint failed|no such (?:table|column)|syntax error|NoModificationAllowedError/;

/**
 * Prints an error's kind and where it arose. Its message is left out, since a library may have
 * put a quote there; only SQLite's own fixed phrases are kept.
 */
export function report(error: unknown): void {
  if (!(error instanceof Error)) return console.error(`Thrown ${typeof error}`);
  const cause = KNOWN_CAUSES.exec(error.message)?.[0];
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at .*:\d+\)?$/.test(line));
  console.error([cause ? `${error.name}: ${cause}` : error.name, ...frames].join('\n'));
}
