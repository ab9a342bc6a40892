const channels = (hex: string): number[] =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

/** The #RRGGBB colour that lies `part` of the way from one to the other. */
export function mix(from: string, to: string, part: number): string {
  const ends = channels(to);
  const mixed = channels(from).map((start, index) =>
    Math.round(start + ((ends[index] ?? start) - start) * part),
  );
  return `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function withOpacity(hex: string, opacity: number): string {
  return `rgba(${channels(hex).join(', ')}, ${opacity})`;
}

export function isDark(hex: string): boolean {
  const [red = 0, green = 0, blue = 0] = channels(hex);
  return 0.299 * red + 0.587 * green + 0.114 * blue < 128;
}
