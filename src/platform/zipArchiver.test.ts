import { writeFileSync } from 'node:fs';

import { cancel, listContents, zip } from 'react-native-zip-archive';

import { createTestServices } from '../../test/support/createTestServices';
import { createPhoneZipArchiver } from './zipArchiver';

const mockPaths = { availableDiskSpace: 0 };

jest.mock('expo-file-system', () => ({
  get Paths() {
    return mockPaths;
  },
}));
jest.mock('react-native-zip-archive', () => ({
  ErrorCodes: { UNSAFE_PATH: 'ERR_UNSAFE_PATH' },
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: () => ({ remove: () => undefined }),
  zip: jest.fn(),
}));

function createArchiver() {
  const { fileSystem, resolvePath } = createTestServices();
  return {
    fileSystem,
    archiver: createPhoneZipArchiver(fileSystem, { resolvePath, resolveUri: fileSystem.getUri }),
  };
}

/** Makes the library write its output file, then run `finish`. */
function mockZip(finish = () => {}) {
  jest.mocked(zip).mockImplementation(async (_source, target) => {
    writeFileSync(target, 'archive');
    finish();
    return target;
  });
}

function throwZipError() {
  throw new Error('unable to zip');
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPaths.availableDiskSpace = 1e10;
});

describe('the phone ZIP archiver', () => {
  it('gives a finished archive its final name', async () => {
    const { archiver, fileSystem } = createArchiver();
    mockZip();

    await archiver.createArchive('session', 'a.zip');

    expect(await fileSystem.listDirectory('')).toEqual([{ name: 'a.zip', isDirectory: false }]);
  });

  it('cancels the native task and leaves no file when aborted', async () => {
    const { archiver, fileSystem } = createArchiver();
    const controller = new AbortController();
    mockZip(() => controller.abort());

    const result = archiver.createArchive('session', 'a.zip', { signal: controller.signal });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(cancel).toHaveBeenCalledTimes(1);
    expect(await fileSystem.listDirectory('')).toEqual([]);
  });

  it.each([
    [0, 'storageFull'],
    [1e10, 'writeFailed'],
  ])('reports a failure with %d bytes available as %s', async (availableBytes, code) => {
    mockPaths.availableDiskSpace = availableBytes;
    mockZip(throwZipError);

    await expect(createArchiver().archiver.createArchive('session', 'a.zip')).rejects.toMatchObject({ code });
  });

  it('reports an archive that cannot be listed as corrupt', async () => {
    jest.mocked(listContents).mockRejectedValue(new Error('failed to open zip file'));

    await expect(createArchiver().archiver.listEntries('a.zip')).rejects.toMatchObject({
      code: 'archiveCorrupt',
    });
  });
});
