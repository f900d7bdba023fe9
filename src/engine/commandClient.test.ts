import { execFileSync } from 'node:child_process';
import { closeSync, openSync } from 'node:fs';

import { setUpEngineWorkspace } from '../../test/support/engineWorkspace';
import { AppError } from '../domain/errors/AppError';

const { engine, createEngine, resolvePath, writeFile, writeImage, readFile, listFiles } =
  setUpEngineWorkspace();

const exportRequest = {
  hdrPath: 'image.hdr',
  outputPath: 'export.hdr',
  factorK: 2,
  view: null,
  capturedAt: '2026-06-21T12:00:00Z',
};

/** Writes 64 MP in a few kilobytes: each row is one pixel and two repeat markers. */
function writeHugeImage() {
  const row = Buffer.from([200, 200, 200, 130, 1, 1, 1, 7999 % 256, 1, 1, 1, 7999 >> 8]);
  writeFile(
    'image.hdr',
    Buffer.concat([Buffer.from('#?RADIANCE\n\n-Y 8000 +X 8000\n'), ...new Array(8000).fill(row)]),
  );
}

describe('an engine command', () => {
  it('reports increasing progress that ends at 1', async () => {
    writeImage({ width: 8, height: 400, getCdm2: () => 100 });
    const fractions: number[] = [];

    await engine.exportRadiance(exportRequest, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('does not start when its signal is already aborted', async () => {
    await expect(engine.exportRadiance(exportRequest, { signal: AbortSignal.abort() })).rejects.toMatchObject(
      { code: 'cancelled' },
    );
  });

  it('leaves no output when it is cancelled midway', async () => {
    writeHugeImage();
    const controller = new AbortController();

    const exporting = createEngine({ threadCount: 1 }).exportRadiance(exportRequest, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
    expect(listFiles()).toEqual(['image.hdr']);
  });

  it('keeps an existing output when it fails', async () => {
    writeFile('image.hdr', '#?RADIANCE\n\n-Y 8 +X 8\n');
    writeFile('export.hdr', 'earlier export');

    await expect(engine.exportRadiance(exportRequest)).rejects.toMatchObject({ code: 'fileTruncated' });

    expect(readFile('export.hdr').toString()).toBe('earlier export');
  });

  it('rejects with an AppError that names a path with quotes, a line break and an emoji', async () => {
    const hdrPath = 'a "b"\\\n☀️.hdr';

    const error = await engine
      .openImage({ image: { hdrPath, coveragePath: null } })
      .catch((reason) => reason);

    expect(error).toBeInstanceOf(AppError);
    expect(error).toMatchObject({ code: 'fileMissing', message: expect.stringContaining(hdrPath) });
  });

  it('measures while more merges are running than there are worker threads', async () => {
    const image = writeImage({ width: 4, height: 4, getCdm2: () => 100 });
    // Opening a named pipe blocks until its other end is opened.
    execFileSync('mkfifo', [resolvePath('blocked.dng')]);
    const mergeRequest = {
      framePaths: ['blocked.dng', 'blocked.dng'],
      hdrPath: 'merged.hdr',
      coveragePath: 'merged.png',
      fieldOfViewDeg: null,
    };
    const merges = Promise.allSettled(Array.from({ length: 16 }, () => engine.mergeBracket(mergeRequest)));

    const { statistics } = await engine.measureRegion({
      image,
      shape: { type: 'point', points: [{ x: 1, y: 1 }], radiusPx: 1 },
    });

    const pipe = openSync(resolvePath('blocked.dng'), 'r+');
    await merges;
    closeSync(pipe);
    expect(statistics.count).toBe(5);
  });
});
