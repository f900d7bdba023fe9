import { addSceneSession } from '../../../test/support/addSceneSession';
import {
  createRectangle,
  createSeries,
  createSeriesRegion,
  getShotFields,
  SERIES_ID,
  SHOT_SIZE,
} from '../../../test/support/series';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { getRegionStatistics } from '../../domain/series/shotRegions';
import { startRuntime } from '../runtime';
import { purgeSessions } from '../sessions/purgeSessions';

const timeLapse = createSeries(3);
const leftRegion = createSeriesRegion();
const rightShape = createRectangle(25, 2, 35, 10);

/** The left half has `100 * (shotIndex + 1)` cd/m², and the right half ten times that. */
function addShot(runtime, shotIndex, size = SHOT_SIZE) {
  return addSceneSession(
    runtime,
    { ...getShotFields(timeLapse, shotIndex), ...size },
    ({ x }) => (x < 20 ? 100 : 1000) * (shotIndex + 1),
  );
}

async function startWithTwoShots() {
  const runtime = await startTestRuntime();
  runtime.store.setRecord('timeLapses', timeLapse);
  await addShot(runtime, 0);
  await addShot(runtime, 1);
  return runtime;
}

async function setRegion(runtime, region) {
  runtime.store.setRecord('regions', region);
  await runtime.seriesMeasurer.waitUntilMeasured(SERIES_ID);
}

/** Returns the cached means to two significant digits, which absorbs the rounding of RGBE. */
function listMeans({ store }, region) {
  return store.listIndexedRecords('sessionsByList', SERIES_ID).map((session) => {
    const statistics = getRegionStatistics(region, session, store.getRecord('shotMeasurements', session.id));
    return statistics ? Number(statistics.mean.toPrecision(2)) : null;
  });
}

it('measures a new region in every shot', async () => {
  const runtime = await startWithTwoShots();

  await setRegion(runtime, leftRegion);

  expect(listMeans(runtime, leftRegion)).toEqual([100, 200]);
});

it('measures a moved region again', async () => {
  const runtime = await startWithTwoShots();
  await setRegion(runtime, leftRegion);

  await setRegion(runtime, { ...leftRegion, ...rightShape });

  expect(listMeans(runtime, { ...leftRegion, ...rightShape })).toEqual([1000, 2000]);
});

it('drops the values of the previous geometry', async () => {
  const runtime = await startWithTwoShots();
  await setRegion(runtime, leftRegion);

  await setRegion(runtime, { ...leftRegion, ...rightShape });

  expect(listMeans(runtime, leftRegion)).toEqual([null, null]);
});

it('ends with the latest geometry when a region moves during a measurement', async () => {
  const runtime = await startWithTwoShots();
  runtime.store.setRecord('regions', leftRegion);
  await Promise.resolve();

  await setRegion(runtime, { ...leftRegion, ...rightShape });

  expect(listMeans(runtime, { ...leftRegion, ...rightShape })).toEqual([1000, 2000]);
});

it('does not measure a renamed region again', async () => {
  const runtime = await startWithTwoShots();
  await setRegion(runtime, leftRegion);
  const measureRegions = jest.spyOn(runtime.services.engine, 'measureRegions');

  await setRegion(runtime, { ...leftRegion, name: 'Desk' });

  expect(measureRegions).not.toHaveBeenCalled();
});

it('extends the results to a shot that becomes ready', async () => {
  const runtime = await startWithTwoShots();
  await setRegion(runtime, leftRegion);

  await addShot(runtime, 2);
  await runtime.seriesMeasurer.waitUntilMeasured(SERIES_ID);

  expect(listMeans(runtime, leftRegion)).toEqual([100, 200, 300]);
});

it('does not measure a shot of another orientation', async () => {
  const runtime = await startWithTwoShots();
  await addShot(runtime, 2, { width: 30, height: 40 });

  await setRegion(runtime, leftRegion);

  expect(runtime.store.getRecord('shotMeasurements', 'shot-2')).toBeUndefined();
});

it('measures only the remaining shots after a relaunch', async () => {
  const runtime = await startWithTwoShots();
  await setRegion(runtime, leftRegion);
  await runtime.seriesMeasurer.dispose();
  await addShot(runtime, 2);
  await runtime.store.flushChanges();
  const measureRegions = jest.spyOn(runtime.services.engine, 'measureRegions');

  const relaunchedRuntime = await startRuntime(runtime.services);
  await relaunchedRuntime.seriesMeasurer.waitUntilMeasured(SERIES_ID);
  await relaunchedRuntime.dispose();

  expect(measureRegions).toHaveBeenCalledTimes(1);
  expect(listMeans(relaunchedRuntime, leftRegion)).toEqual([100, 200, 300]);
});

it('removes the results of a purged shot', async () => {
  const runtime = await startWithTwoShots();
  await setRegion(runtime, leftRegion);

  await purgeSessions(runtime, ['shot-0']);

  expect(runtime.store.listRecords('shotMeasurements').map(({ id }) => id)).toEqual(['shot-1']);
});

describe('a shot that cannot be read', () => {
  const HDR_PATH = 'sessions/shot-0/image.hdr';

  it('is reported and does not stop the others', async () => {
    const runtime = await startWithTwoShots();
    await runtime.services.fileSystem.remove(HDR_PATH);

    await setRegion(runtime, leftRegion);

    expect(Object.keys(runtime.seriesMeasurer.failures.getState())).toEqual(['shot-0']);
    expect(listMeans(runtime, leftRegion)).toEqual([null, 200]);
  });

  it('is measured on a retry', async () => {
    const runtime = await startWithTwoShots();
    await runtime.services.fileSystem.move(HDR_PATH, 'temporary/image.hdr');
    await setRegion(runtime, leftRegion);
    await runtime.services.fileSystem.move('temporary/image.hdr', HDR_PATH);

    runtime.seriesMeasurer.retryFailedShots();
    await runtime.seriesMeasurer.waitUntilMeasured(SERIES_ID);

    expect(listMeans(runtime, leftRegion)).toEqual([100, 200]);
  });
});
