export const MEGABYTE = 1024 * 1024;

/** Whether the text takes more than that as UTF-8. */
export function exceedsMegabytes(text: string, megabytes: number): boolean {
  const limit = megabytes * MEGABYTE;
  return text.length > limit || new TextEncoder().encode(text).length > limit;
}
