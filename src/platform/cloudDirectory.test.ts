import { requireOptionalNativeModule } from 'expo';

import { createCloudDirectory } from './cloudDirectory';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function createAdapter(overrides: object | null = {}) {
  const nativeModule = overrides && {
    getAccountId: async () => 'account',
    hasRoot: async () => true,
    listMetadata: createListing([]),
    listReplica: createListing([]),
    ...overrides,
  };
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return createCloudDirectory((path) => `/storage/${path}`);
}

function createListing(files: object[], isComplete = true) {
  return async () => ({ isComplete, files });
}

describe('createCloudDirectory', () => {
  it('has no account on a platform without the module', async () => {
    expect(await createAdapter(null).getAccountId()).toBeNull();
  });

  it('rejects a listing on a platform without the module', async () => {
    await expect(createAdapter(null).listFiles()).rejects.toMatchObject({ code: 'cloudUnavailable' });
  });

  it('passes the absolute source path to the module', async () => {
    const copyFile = jest.fn();
    await createAdapter({ copyFile }).copyFile('sessions/a/image.hdr', 'Office/image.hdr');
    expect(copyFile).toHaveBeenCalledWith('/storage/sessions/a/image.hdr', 'Office/image.hdr');
  });

  it.each([
    ['cloudQuotaExceeded', 'cloudQuotaExceeded'],
    ['ERR_UNEXPECTED', 'cloudFailed'],
  ])('reports the native error code %s as %s', async (nativeCode, expectedCode) => {
    const writeText = () => Promise.reject(Object.assign(new Error('failed'), { code: nativeCode }));
    await expect(createAdapter({ writeText }).writeText('a', '')).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('rejects a listing during which the account changed', async () => {
    const getAccountId = jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
    await expect(createAdapter({ getAccountId }).listFiles()).rejects.toMatchObject({
      code: 'cloudUnavailable',
    });
  });

  it.each(['listMetadata', 'listReplica'])('is incomplete if %s is incomplete', async (method) => {
    expect((await createAdapter({ [method]: createListing([], false) }).listFiles()).isComplete).toBe(false);
  });

  it('lists an eviction placeholder under the name of its file', async () => {
    const listReplica = createListing([{ path: 'Office/.session.json.icloud', isUploaded: false }]);
    expect((await createAdapter({ listReplica }).listFiles()).files).toEqual([
      { path: 'Office/session.json', uploadState: 'uploaded' },
    ]);
  });

  it('does not confirm a rewritten file whose metadata is stale', async () => {
    const adapter = createAdapter({
      listMetadata: createListing([{ path: 'a.json', isUploaded: true }]),
      listReplica: createListing([{ path: 'a.json', isUploaded: false }]),
    });
    expect((await adapter.listFiles()).files).toEqual([{ path: 'a.json', uploadState: 'uploading' }]);
  });

  it.each([
    ['cloudOffline', 'uploading'],
    ['cloudQuotaExceeded', 'quotaExceeded'],
    ['cloudFailed', 'failed'],
  ])('reports the upload error %s as %s', async (uploadErrorCode, uploadState) => {
    const listMetadata = createListing([{ path: 'a.json', isUploaded: false, uploadErrorCode }]);
    expect((await createAdapter({ listMetadata }).listFiles()).files).toEqual([
      { path: 'a.json', uploadState },
    ]);
  });

  it('omits directories', async () => {
    const listMetadata = createListing(
      ['Office', 'Office/a.json'].map((path) => ({ path, isUploaded: true })),
    );
    const { files } = await createAdapter({ listMetadata }).listFiles();
    expect(files.map(({ path }) => path)).toEqual(['Office/a.json']);
  });

  it('returns names in composed Unicode form', async () => {
    const listReplica = createListing([{ path: 'Bu\u0308ro/a.json', isUploaded: true }]);
    const { files } = await createAdapter({ listReplica }).listFiles();
    expect(files.map(({ path }) => path)).toEqual(['B\u00fcro/a.json']);
  });
});
