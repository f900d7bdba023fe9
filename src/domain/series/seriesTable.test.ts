import { createStatistics } from '../../../test/support/createStatistics';
import {
  createSeries,
  createSeriesRegion,
  createShotCalibration,
  createShotSession,
} from '../../../test/support/series';
import { formatCsv } from '../export/csv';
import { createSeriesRows } from './seriesTable';
import { getShapeKey } from './shotRegions';
import { listShots } from './shots';

const timeLapse = createSeries(3, { missedIndexes: [0] });
const region = createSeriesRegion();

/** Shot 0 is missed, shot 1 is measured at 50 cd/m² with k = 2, and `fields` apply to the unmeasured shot 2. */
function createRows({ regions = [region], fields = {} } = {}) {
  const sessions = [
    createShotSession(timeLapse, 1, 100, { calibrationId: 'shot-1' }),
    createShotSession(timeLapse, 2, 100, fields),
  ];
  const shots = listShots(timeLapse, sessions, [createShotCalibration('shot-1', 2)]);
  const measurement = { id: 'shot-1', statisticsByShape: { [getShapeKey(region)]: createStatistics(50) } };
  return createSeriesRows({ timeLapse, shots, regions, measurements: new Map([['shot-1', measurement]]) });
}

it('has a row with a status for each scheduled shot', () => {
  const rows = createRows({ fields: { state: 'failed' } });

  expect(rows.map(({ shot, status }) => [shot, status])).toEqual([
    [1, 'missed'],
    [2, 'ok'],
    [3, 'failed'],
  ]);
});

it('gives scheduled times with the UTC offset at capture', () => {
  expect(createRows()[2].scheduled_at).toBe('2026-03-20T08:20:00.000+01:00');
});

it('applies k to the values of a calibrated shot', () => {
  expect(createRows()[1]).toMatchObject({
    values: 'calibrated',
    factor_k: 2,
    image_mean_cdm2: 200,
    'Window mean_cdm2': 100,
  });
});

it('gives a missed shot the same columns as a measured one', () => {
  const [missedRow, measuredRow] = createRows();

  expect(Object.keys(missedRow)).toEqual(Object.keys(measuredRow));
});

it('leaves the region empty in a shot of another size', () => {
  expect(createRows({ fields: { width: 30, height: 40 } })[2]).toMatchObject({
    status: 'size_mismatch',
    'Window mean_cdm2': null,
  });
});

it('marks a ready shot without a measurement as unreadable', () => {
  expect(createRows()[2].status).toBe('unreadable');
});

it('keeps the columns of two regions with one name apart', () => {
  const row = createRows({ regions: [region, { ...region, id: 'other' }] })[1];

  expect(row).toMatchObject({ 'Window mean_cdm2': 100, 'Window (2) mean_cdm2': 100 });
});

it('keeps a region name from becoming a formula in the header', () => {
  expect(formatCsv(createRows({ regions: [{ ...region, name: '=A1' }] }))).toContain(`"'=A1 mean_cdm2"`);
});
