/** Returns "<prefix> <n>", where n is one more than the highest such number in `existingNames`. */
export function createNumberedName(prefix: 'Session' | 'Time-lapse', existingNames: string[]): string {
  const pattern = new RegExp(`^${prefix} (\\d{1,9})$`);
  const highestNumber = existingNames.reduce(
    (highest, name) => Math.max(highest, Number(pattern.exec(name)?.[1] ?? 0)),
    0,
  );
  return `${prefix} ${highestNumber + 1}`;
}

/** `shotIndex` is zero-based. */
export function createShotName(timeLapseName: string, shotIndex: number): string {
  return `${timeLapseName}, shot ${shotIndex + 1}`;
}
