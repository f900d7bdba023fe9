import type { DocumentPicker } from '../../src/services/documentPicker';
import type { FileSystem } from '../../src/services/fileSystem';

export interface SelectedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets what the user chooses the next time the picker opens. */
  selectFiles(files: SelectedFile[]): void;
}

export function createFakeDocumentPicker(fileSystem: FileSystem): FakeDocumentPicker {
  const selection: SelectedFile[] = [];
  return {
    selectFiles: (files) => selection.push(...files),
    pickFiles: (outputDirectory) =>
      Promise.all(
        selection.splice(0).map(async ({ name, bytes }) => {
          const path = `${outputDirectory}/${crypto.randomUUID()}`;
          await fileSystem.writeFile(path, bytes);
          return { name, path, sizeBytes: bytes.length };
        }),
      ),
  };
}
