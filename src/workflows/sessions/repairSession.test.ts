import { readFileSync, truncateSync } from 'node:fs';

import { addSession } from '../../../test/support/addSession';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { repairSession } from './sessionActions';

/** Damages the ready session `desk`, repairs it and returns its record. */
async function repairAfter(damage, fields = {}) {
  const runtime = await startTestRuntime();
  const { services, store } = runtime;
  const resolvePath = (path) => services.resolvePath(`sessions/desk/${path}`);
  await addSession(runtime, { id: 'desk', ...fields });
  const originalHdr = readFileSync(resolvePath('image.hdr'));
  await damage({
    remove: (path) => services.fileSystem.remove(`sessions/desk/${path}`),
    truncate: (path) => truncateSync(resolvePath(path), 100),
  });

  repairSession(store, 'desk');
  await runtime.processing.waitUntilIdle();
  return { session: store.getRecord('sessions', 'desk'), originalHdr, resolvePath };
}

describe('repairSession', () => {
  it.each([
    ['remove', 'image.hdr'],
    ['truncate', 'image.hdr'],
    ['remove', 'coverage.png'],
    ['truncate', 'coverage.png'],
  ])('merges the originals again after %s of %s', async (operation, path) => {
    const { session, originalHdr, resolvePath } = await repairAfter((files) => files[operation](path));

    expect(session.state).toBe('ready');
    expect(readFileSync(resolvePath('image.hdr')).equals(originalHdr)).toBe(true);
  });

  it('renders missing previews without the originals', async () => {
    const { resolvePath } = await repairAfter(({ remove }) => remove('previews'), { keepOriginals: false });

    expect(readFileSync(resolvePath('previews/thumbnail.png')).length).toBeGreaterThan(0);
  });

  it('fails with the cause if the HDR is missing and the originals were not kept', async () => {
    const { session } = await repairAfter(({ remove }) => remove('image.hdr'), { keepOriginals: false });

    expect(session).toMatchObject({ state: 'failed', error: { code: 'fileMissing' } });
  });
});
