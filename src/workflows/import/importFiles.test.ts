import { createDng, createJpeg, encodeRadiance, renderScene } from '../../../test/images';
import { interruptEachWrite } from '../../../test/support/interruptWrites';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { addAnalyzedSession, exportFile, importSelectedFiles } from '../../../test/support/transfer';
import { getCalibration } from '../../store/queries';
import { importFiles } from './importFiles';

const getSceneCdm2 = () => 100;

/** Every pixel is 179 cd/m². */
function createRadianceFile(name = 'Atrium.hdr') {
  return { name, bytes: encodeRadiance(renderScene(() => 1, { width: 16, height: 8 })) };
}

function createFrameFile(name, exposureSec) {
  const createFrame = /dng$/i.test(name) ? createDng : createJpeg;
  return { name, bytes: createFrame(getSceneCdm2, { exposureSec, dateTimeOriginal: '2026:03:20 12:00:00' }) };
}

function createBracketFiles(extension = 'dng') {
  return [1 / 100, 1 / 400, 1 / 50].map((exposureSec, index) =>
    createFrameFile(`IMG_${index + 1}.${extension}`, exposureSec),
  );
}

describe('importing a Radiance file', () => {
  it('gives an estimated session with its name and luminance', async () => {
    const { sessions } = await importSelectedFiles(await startTestRuntime(), [
      createRadianceFile('Atrium.PIC'),
    ]);

    expect(sessions).toMatchObject([{ name: 'Atrium', state: 'ready', calibrationId: null, frames: [] }]);
    expect(sessions[0].summary.mean / 179).toBeCloseTo(1, 2);
  });

  it('keeps this app’s calibration without applying it twice', async () => {
    const runtime = await startTestRuntime();
    const original = await addAnalyzedSession(runtime);

    const file = await exportFile(runtime, [original], ['calibratedHdr']);
    const { sessions } = await importSelectedFiles(runtime, [file]);

    expect(getCalibration(runtime.store, sessions[0])).toMatchObject({ source: 'import', factorK: 1 });
    expect(sessions[0].summary.mean / original.summary.mean).toBeCloseTo(2, 2);
  });

  it('keeps the capture time and its offset', async () => {
    const runtime = await startTestRuntime();
    const original = await addAnalyzedSession(runtime, { createdAt: '2026-06-21T09:30:00.000+05:30' });

    const file = await exportFile(runtime, [original], ['uncalibratedHdr']);
    const { sessions } = await importSelectedFiles(runtime, [file]);

    expect(sessions[0].createdAt).toBe(original.createdAt);
  });
});

describe('importing frames', () => {
  it.each([
    ['DNG', true],
    ['Jpeg', false],
  ])('merges a bracket of .%s files, shortest exposure first', async (extension, raw) => {
    const { sessions } = await importSelectedFiles(await startTestRuntime(), createBracketFiles(extension));

    expect(sessions).toMatchObject([{ name: 'IMG_1', state: 'ready', raw, lens: null }]);
    expect(sessions[0].frames.map((frame) => Math.round(1 / frame.exposureSec))).toEqual([400, 100, 50]);
  });

  it('merges nothing if one frame is unreadable, and names it', async () => {
    const files = [...createBracketFiles(), { name: 'IMG_4.dng', bytes: new Uint8Array() }];

    expect(await importSelectedFiles(await startTestRuntime(), files)).toEqual({
      sessions: [],
      failures: [{ fileNames: ['IMG_4.dng'], code: 'fileEmpty' }],
    });
  });

  it('names a JPEG among DNG frames', async () => {
    const files = [createFrameFile('IMG_0.jpg', 1 / 800), ...createBracketFiles()];

    const { failures } = await importSelectedFiles(await startTestRuntime(), files);

    expect(failures).toEqual([{ fileNames: ['IMG_0.jpg'], code: 'mixedFormats' }]);
  });

  it('refuses more than 32 frames without reading them', async () => {
    const files = Array.from({ length: 33 }, (_, index) => ({
      name: `${index}.dng`,
      bytes: new Uint8Array(),
    }));

    const { failures } = await importSelectedFiles(await startTestRuntime(), files);

    expect(failures).toMatchObject([{ code: 'tooManyFrames' }]);
  });
});

describe('importFiles', () => {
  it('imports what it can of a mixed selection and names the rest', async () => {
    const text = Buffer.from('text');
    const files = [
      { name: 'notes.txt', bytes: text },
      { name: 'broken.zip', bytes: text },
      createRadianceFile(),
      ...createBracketFiles(),
    ];

    expect(await importSelectedFiles(await startTestRuntime(), files)).toMatchObject({
      sessions: [{ name: 'Atrium' }, { name: 'IMG_1' }],
      failures: [
        { fileNames: ['notes.txt'], code: 'unsupportedFormat' },
        { fileNames: ['broken.zip'], code: 'archiveCorrupt' },
      ],
    });
  });

  it('reports no progress when the picker is dismissed', async () => {
    const onProgress = jest.fn();

    await importFiles(await startTestRuntime(), { onProgress });

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('keeps the finished sessions and no temporary file when it is cancelled', async () => {
    const runtime = await startTestRuntime();
    runtime.services.documentPicker.selectFiles([createRadianceFile(), createRadianceFile()]);
    const controller = new AbortController();
    runtime.store.addRecordListener('sessions', null, () => controller.abort());

    const result = await importFiles(runtime, { signal: controller.signal });

    expect(result).toEqual({ sessionIds: [expect.any(String)], failures: [] });
    expect(await runtime.services.fileSystem.listDirectory('temporary')).toEqual([]);
  });
});

describe.each(['failure', 'kill'] as const)('the launch after a %s at each write', (interruption) => {
  it.each([
    ['a bracket', createBracketFiles(), 'frames/frame-03.dng'],
    ['a Radiance file', [createRadianceFile()], 'image.hdr'],
  ])(
    'of the import of %s has the whole session or none of it',
    async (_title, files, lastFile) => {
      const outcomes = await interruptEachWrite(
        { run: (runtime) => importSelectedFiles(runtime, files) },
        interruption,
      );

      expect(new Set(outcomes.map(({ sessions }) => sessions.length))).toEqual(new Set([0, 1]));
      for (const outcome of outcomes) {
        expect(outcome).toMatchObject({ unfinishedSessions: [], temporaryFiles: [] });
        expect(outcome.sessionFiles.filter((path) => path.endsWith(lastFile))).toEqual(
          outcome.sessions.map(({ id }) => `sessions/${id}/${lastFile}`),
        );
      }
    },
    300_000,
  );
});
