/** Splits at the last dot. The extension is lowercase, and empty if the name has none. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex < 0
    ? { stem: fileName, extension: '' }
    : { stem: fileName.slice(0, dotIndex), extension: fileName.slice(dotIndex + 1).toLowerCase() };
}
