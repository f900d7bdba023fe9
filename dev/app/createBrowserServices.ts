import type { Locale } from '../../src/domain/locale';
import type { Services } from '../../src/services';
import type { DocumentPicker } from '../../src/services/documentPicker';
import type { FileSystem, StoragePath } from '../../src/services/fileSystem';
import { createFakeCamera, type FakeCamera } from '../../test/fakes/camera';
import type { CameraSensor } from '../../test/fakes/cameraSettings';
import { addCameraView } from '../../test/fakes/cameraView';
import type { FakeCloudDirectory } from '../../test/fakes/cloudDirectory';
import { createFakeDeviceServices, type FakeDeviceServices } from '../../test/fakes/deviceServices';
import { createFakeDocumentPicker, type SelectedFile } from '../../test/fakes/documentPicker';
import { createFakeSharing, type FakeSharing } from '../../test/fakes/sharing';
import { createFakeWatch, type FakeWatch } from '../../test/fakes/watch';
import type { Channel } from './channel';
import { DateTimeField } from './DateTimeField';

export type BrowserServices = Services &
  FakeDeviceServices & {
    camera: FakeCamera;
    cloudDirectory: FakeCloudDirectory;
    sharing: FakeSharing;
    watchConnection: FakeWatch;
  };

const FRAME_DELAY_MS = 150;

async function downloadFile(uri: string, path: StoragePath): Promise<void> {
  // The app may delete the file as soon as sharing ends, so the download starts from a copy in memory.
  const response = await fetch(uri);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
}

async function openFileDialog(): Promise<SelectedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

function createBrowserDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  const picker = createFakeDocumentPicker(fileSystem);
  return {
    async pickFiles(outputDirectory) {
      picker.selectFiles(await openFileDialog());
      return picker.pickFiles(outputDirectory);
    },
  };
}

export function createBrowserServices(baseUrl: string, channel: Channel, locale?: Locale): BrowserServices {
  const cameraSensor = channel.getService<CameraSensor>('cameraSensor');
  const fileSystem = channel.getService<FileSystem>('fileSystem', {
    getUri: (path) => `${baseUrl}/files/${encodeURIComponent(path)}`,
  });
  return {
    ...createFakeDeviceServices(locale),
    camera: addCameraView(createFakeCamera(cameraSensor, { frameDelayMs: FRAME_DELAY_MS }), cameraSensor),
    cloudDirectory: channel.getService<FakeCloudDirectory>('cloudDirectory'),
    database: channel.getService('database'),
    dateTimePicker: { DateTimeField },
    documentPicker: createBrowserDocumentPicker(fileSystem),
    engine: channel.getService('engine'),
    fileSystem,
    sharing: createFakeSharing((path) => downloadFile(fileSystem.getUri(path), path)),
    watchConnection: createFakeWatch(),
    zipArchiver: channel.getService('zipArchiver'),
  };
}
