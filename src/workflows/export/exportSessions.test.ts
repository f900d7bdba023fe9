import { readdirSync, readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { PNG } from 'pngjs';

import { decodeRadiance, getRadianceLuminance } from '../../../test/images';
import { addSession } from '../../../test/support/addSession';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import {
  addAnalyzedSession,
  BLANK_LEGEND_HEIGHT,
  exportFile,
  renderBlankLegend,
} from '../../../test/support/transfer';
import { RESERVED_BYTES } from '../../domain/bracketStorage';
import { getRampColors } from '../../domain/colorScale';
import { getHdrImage } from '../storagePaths';
import { EXPORT_RETENTION_MS } from './createExportFile';
import { exportSessions } from './exportSessions';

const STUDIO = { id: 'studio', name: 'Studio', createdAt: '2027-01-10T14:05:00+01:00' };
const STUDIO_NAME = '2027-01-10 14.05 Studio (studio)';

async function measurePixel({ services }, session, x, y) {
  const shape = { type: 'point', points: [{ x, y }], radiusPx: 0 };
  return (await services.engine.measureRegion({ image: getHdrImage(session), shape })).statistics.mean;
}

function listTemporaryFiles({ services }) {
  return readdirSync(services.resolvePath('temporary'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

async function exportTable(runtime, session, table) {
  const entries = unzipSync((await exportFile(runtime, [session], ['csv'])).bytes);
  const text = Buffer.from(entries[`${STUDIO_NAME} ${table}.csv`]).toString();
  return Papa.parse(text, { header: true, dynamicTyping: { luminance_cdm2: true }, skipEmptyLines: true })
    .data;
}

afterEach(() => jest.restoreAllMocks());

describe('a Radiance export', () => {
  it.each([
    ['calibratedHdr', 2],
    ['uncalibratedHdr', 1],
  ] as const)('as %s holds the luminance times %d', async (kind, factor) => {
    const runtime = await startTestRuntime();
    const session = await addAnalyzedSession(runtime);

    const image = decodeRadiance((await exportFile(runtime, [session], [kind])).bytes);

    const expectedCdm2 = factor * (await measurePixel(runtime, session, 12, 30));
    expect(getRadianceLuminance(image, 12, 30) / expectedCdm2).toBeCloseTo(1, 2);
  });

  it('never labels an uncalibrated session as calibrated', async () => {
    const runtime = await startTestRuntime();
    const sessions = [await addAnalyzedSession(runtime, STUDIO), await addSession(runtime)];

    const { name } = await exportFile(runtime, sessions, ['calibratedHdr']);

    expect(name).toBe(`${STUDIO_NAME} calibrated.hdr`);
  });
});

describe('a false-color export', () => {
  it('colors a pixel by the stored ramp and range', async () => {
    const runtime = await startTestRuntime();
    const session = await addAnalyzedSession(runtime);

    const png = PNG.sync.read((await exportFile(runtime, [session], ['falseColorPng'])).bytes);

    const position = Math.log((await measurePixel(runtime, session, 12, 30)) / 5) / Math.log(2500 / 5);
    const offset = (30 * png.width + 12) * 4;
    expect(`#${png.data.toString('hex', offset, offset + 3)}`).toBe(
      getRampColors('viridis')[Math.floor(position * 256)],
    );
  });

  it('puts the legend below the full-resolution map', async () => {
    const runtime = await startTestRuntime();
    const session = await addSession(runtime);

    const png = PNG.sync.read((await exportFile(runtime, [session], ['falseColorPng'])).bytes);

    expect([png.width, png.height]).toEqual([session.width, session.height + BLANK_LEGEND_HEIGHT]);
  });

  it('gives the legend the calibrated range', async () => {
    const runtime = await startTestRuntime();
    const sessions = [await addAnalyzedSession(runtime)];
    const renderLegend = jest.fn(renderBlankLegend);

    await exportSessions(runtime, { sessions, kinds: ['falseColorPng'], renderLegend });

    expect(renderLegend.mock.calls[0][0]).toMatchObject({
      isCalibrated: true,
      colorScale: { min: 10, max: 5000 },
    });
  });
});

describe('a CSV export', () => {
  it('lists calibrated region statistics', async () => {
    const runtime = await startTestRuntime();
    const session = await addAnalyzedSession(runtime, STUDIO);

    const [row] = await exportTable(runtime, session, 'regions');

    const [region] = runtime.store.listRecords('regions');
    expect(row).toMatchObject({ session: 'Studio', region: 'Desk', values: 'calibrated' });
    expect(row.mean_cdm2 / region.stats.mean).toBeCloseTo(2, 4);
  });

  it('lists each calibrated sample of a line', async () => {
    const runtime = await startTestRuntime();
    const session = await addAnalyzedSession(runtime, STUDIO);

    const rows = await exportTable(runtime, session, 'line profiles');

    expect(rows).toHaveLength(10);
    expect(rows[3].luminance_cdm2 / (await measurePixel(runtime, session, 13, 20))).toBeCloseTo(2, 4);
  });

  it('marks the values of an uncalibrated session as estimated', async () => {
    const runtime = await startTestRuntime();
    const session = { ...(await addAnalyzedSession(runtime, STUDIO)), calibrationId: null };

    const [row] = await exportTable(runtime, session, 'calibration points');

    expect(row).toMatchObject({
      values: 'estimated',
      luminance_cdm2: 100,
      error_percent: '-50',
      used_in_fit: 'false',
    });
  });
});

describe('a session ZIP', () => {
  it('holds byte-identical originals', async () => {
    const runtime = await startTestRuntime();
    const session = await addSession(runtime, STUDIO);

    const entries = unzipSync((await exportFile(runtime, [session], ['sessionZip'])).bytes);

    const original = readFileSync(runtime.services.resolvePath('sessions/studio/frames/frame-03.dng'));
    expect(original.equals(entries['frames/frame-03.dng'])).toBe(true);
  });

  it('holds no frames if the originals were not kept', async () => {
    const runtime = await startTestRuntime();
    const session = await addSession(runtime, { keepOriginals: false });

    const entries = unzipSync((await exportFile(runtime, [session], ['sessionZip'])).bytes);

    expect(Object.keys(entries).sort()).toEqual(['coverage.png', 'image.hdr', 'session.json']);
  });
});

describe('exportSessions', () => {
  it('gives sessions of the same name and time different files in one archive', async () => {
    const runtime = await startTestRuntime();
    const sessions = [
      await addSession(runtime, STUDIO),
      await addSession(runtime, { ...STUDIO, id: 'other' }),
    ];

    const { name, bytes } = await exportFile(runtime, sessions, ['uncalibratedHdr']);

    expect(name).toBe('2027-01-10 14.05 2 sessions (studio).zip');
    expect(Object.keys(unzipSync(bytes))).toHaveLength(2);
  });

  it('keeps path syntax and line breaks out of the file name', async () => {
    const runtime = await startTestRuntime();
    const session = await addSession(runtime, { ...STUDIO, name: '=a/"b"\n🌞' });

    const { name } = await exportFile(runtime, [session], ['uncalibratedHdr']);

    expect(name).toBe('2027-01-10 14.05 =a b 🌞 (studio) uncalibrated.hdr');
  });

  it('writes the longest name with the longest ending', async () => {
    const runtime = await startTestRuntime();
    const session = await addAnalyzedSession(runtime, { name: '🌞'.repeat(120) });

    const { bytes } = await exportFile(runtime, [session], ['csv', 'uncalibratedHdr', 'falseColorPng']);

    expect(Object.keys(unzipSync(bytes))).toHaveLength(5);
  });

  it('reports progress that rises to 1', async () => {
    const runtime = await startTestRuntime();
    const sessions = [await addSession(runtime)];
    const fractions = [];

    await exportSessions(
      runtime,
      { sessions, kinds: ['falseColorPng', 'sessionZip'], renderLegend: renderBlankLegend },
      { onProgress: (fraction) => fractions.push(Number(fraction.toFixed(6))) },
    );

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('leaves no file when it is cancelled', async () => {
    const runtime = await startTestRuntime();
    const sessions = [await addSession(runtime)];
    const controller = new AbortController();

    const exporting = exportSessions(
      runtime,
      { sessions, kinds: ['falseColorPng', 'sessionZip'], renderLegend: renderBlankLegend },
      { signal: controller.signal, onProgress: (fraction) => fraction > 0.5 && controller.abort() },
    );

    await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
    expect(listTemporaryFiles(runtime)).toEqual([]);
  });

  it('says how much storage is missing before it writes', async () => {
    const runtime = await startTestRuntime();
    const session = await addSession(runtime);
    jest.spyOn(runtime.services.fileSystem, 'getAvailableBytes').mockResolvedValue(100_000_000);

    await expect(exportFile(runtime, [session], ['sessionZip'])).rejects.toMatchObject({
      code: 'storageFull',
      details: { requiredBytes: 2 * session.sizeBytes },
    });
  });

  it('exports a PNG with less free storage than its uncompressed pixels need', async () => {
    const runtime = await startTestRuntime();
    const session = await addSession(runtime);
    const availableBytes = RESERVED_BYTES + 3 * session.width * session.height - 1;
    jest.spyOn(runtime.services.fileSystem, 'getAvailableBytes').mockResolvedValue(availableBytes);

    const { name } = await exportFile(runtime, [session], ['falseColorPng']);

    expect(name).toMatch(/false color\.png$/);
  });

  it.each([
    ['keeps a recent export, which the receiving app may still read', 0, 2],
    ['removes an old export', EXPORT_RETENTION_MS + 1, 1],
  ])('%s', async (_title, elapsedMs, expectedCount) => {
    const runtime = await startTestRuntime();
    const session = await addSession(runtime);
    await exportFile(runtime, [session], ['uncalibratedHdr']);
    const laterMs = Date.now() + elapsedMs;
    jest.spyOn(Date, 'now').mockReturnValue(laterMs);

    await exportFile(runtime, [session], ['uncalibratedHdr']);

    expect(listTemporaryFiles(runtime)).toHaveLength(expectedCount);
  });
});
