import { createStatistics } from '../../../test/support/createStatistics';
import {
  createRectangle,
  createSeries,
  createSeriesRegion,
  createShotCalibration,
  createShotSession,
} from '../../../test/support/series';
import { describeCalibrationMix, describeSizeMismatch } from './describeSeries';
import { getShapeKey } from './shotRegions';
import { isShotReady, listShots } from './shots';
import { listTraces } from './traces';

const timeLapse = createSeries(2);
const region = createSeriesRegion();

function createMeasurements(statistics = createStatistics(50)) {
  return new Map(
    ['shot-0', 'shot-1'].map((id) => [id, { id, statisticsByShape: { [getShapeKey(region)]: statistics } }]),
  );
}

/** The first shot is uncalibrated and has the region's size; `fields` apply to the second. */
function createShots(fields = {}) {
  const sessions = [createShotSession(timeLapse, 0), createShotSession(timeLapse, 1, 300, fields)];
  return listShots(timeLapse, sessions, [createShotCalibration('shot-1', 2)]);
}

function listValues(shots, regions) {
  return listTraces(shots, regions, createMeasurements())[0].samples.map((sample) => sample?.cdm2 ?? null);
}

describe('listTraces', () => {
  it('multiplies each mean by the k of its own shot', () => {
    expect(listValues(createShots({ calibrationId: 'shot-1' }), [region])).toEqual([50, 100]);
  });

  it('charts the whole image when there is no region', () => {
    expect(listValues(createShots(), [])).toEqual([100, 300]);
  });

  it('has a gap at a failed shot', () => {
    expect(listValues(createShots({ state: 'failed' }), [region])).toEqual([50, null]);
  });

  it('has a gap at a shot of another orientation', () => {
    expect(listValues(createShots({ width: 30, height: 40 }), [region])).toEqual([50, null]);
  });

  it('does not use the values that a region had before it was moved', () => {
    expect(listValues(createShots(), [{ ...region, ...createRectangle(2, 2, 11, 10) }])).toEqual([
      null,
      null,
    ]);
  });

  it('marks a mean that includes clipped pixels', () => {
    const measurements = createMeasurements(createStatistics(50, { clippedFraction: 0.01 }));

    expect(listTraces(createShots(), [region], measurements)[0].samples[0].isClipped).toBe(true);
  });
});

describe('warnings', () => {
  it('say that calibrated and estimated shots are mixed', () => {
    const shots = createShots({ calibrationId: 'shot-1' }).filter(isShotReady);

    expect(describeCalibrationMix(shots)).toMatch(/^1 of 2 shots is calibrated, the rest estimated/);
  });

  it('say nothing about calibration when every shot is estimated', () => {
    expect(describeCalibrationMix(createShots().filter(isShotReady))).toBeNull();
  });

  it('count the shots of another size', () => {
    const shots = createShots({ width: 80, height: 60 }).filter(isShotReady);

    expect(describeSizeMismatch(shots, [region])).toMatch(/^1 shot has another size/);
  });
});
