import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createId } from '../domain/records/id';
import type { DocumentPicker, PickedFile } from '../services/documentPicker';
import type { StoragePath } from '../services/fileSystem';
import { runWrite } from './storageErrors';
import type { StorageRoot } from './storageRoot';

export function createPhoneDocumentPicker({ resolveUri }: StorageRoot): DocumentPicker {
  async function storeFile(source: File, outputDirectory: StoragePath): Promise<PickedFile> {
    const path = `${outputDirectory}/${createId()}`;
    // On Android, `source.name` is a document id. Only a copy into a directory receives the display name.
    const directory = new Directory(resolveUri(`${path}.tmp`));
    directory.create();
    try {
      // iOS hands over a temporary copy, and Android the user's original.
      await (Platform.OS === 'ios' ? source.move(directory) : source.copy(directory));
      const copy = directory.list()[0] as File;
      const pickedFile = { name: copy.name, path, sizeBytes: copy.size };
      await copy.move(new File(resolveUri(path)));
      return pickedFile;
    } finally {
      directory.delete();
    }
  }

  return {
    async pickFiles(outputDirectory) {
      // No type filter: systems disagree on the MIME types of Radiance and DNG files.
      const { result } = await File.pickFileAsync({ multipleFiles: true });
      const pickedFiles: PickedFile[] = [];
      for (const source of result ?? []) {
        pickedFiles.push(await runWrite(() => storeFile(source, outputDirectory)));
      }
      return pickedFiles;
    },
  };
}
