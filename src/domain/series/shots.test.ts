import { createSeries, createShotCalibration, createShotSession } from '../../../test/support/series';
import { findNearestShot, getSeriesPercentiles, isShotReady, listShots } from './shots';

describe('listShots', () => {
  it('tells why each shot without an image has none', () => {
    const timeLapse = createSeries(6, { state: 'running', completed: 4, missedIndexes: [1] });
    const sessions = [
      createShotSession(timeLapse, 0),
      createShotSession(timeLapse, 2, 100, { state: 'failed' }),
      createShotSession(timeLapse, 4, 100, { state: 'processing' }),
    ];

    const statuses = listShots(timeLapse, sessions, []).map(({ status }) => status);

    expect(statuses).toEqual(['ready', 'missed', 'failed', 'deleted', 'processing', 'pending']);
  });

  it('marks the remaining shots of a stopped run as cancelled', () => {
    const timeLapse = createSeries(2, { state: 'stopped', completed: 1 });

    expect(listShots(timeLapse, [], [])[1]?.status).toBe('cancelled');
  });

  it('uses the time of capture for a late shot', () => {
    const timeLapse = createSeries(2);
    const session = createShotSession(timeLapse, 1, 100, { createdAt: '2026-03-20T08:10:07+01:00' });

    const shot = listShots(timeLapse, [session], [])[1]!;

    expect(shot.timeMs - shot.scheduledAtMs).toBe(7000);
  });
});

it('finds the shot nearest to a time', () => {
  const shots = listShots(createSeries(3), [], []);

  expect(findNearestShot(shots, Date.parse('2026-03-20T08:14:00+01:00')).index).toBe(1);
});

it('spans the percentiles of all shots, each with its own k', () => {
  const timeLapse = createSeries(2);
  const sessions = [
    createShotSession(timeLapse, 0, 100),
    createShotSession(timeLapse, 1, 80, { calibrationId: 'shot-1' }),
  ];
  const shots = listShots(timeLapse, sessions, [createShotCalibration('shot-1', 2)]).filter(isShotReady);

  expect(getSeriesPercentiles(shots)).toEqual({ percentile1: 10, percentile99: 1600 });
});
