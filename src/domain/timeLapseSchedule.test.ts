import { Settings } from 'luxon';

import { formatCountdown, groupShotStatuses } from './describeTimeLapse';
import { createTimeLapse } from './records/timeLapse';
import {
  countOverdueShots,
  fitBracketToInterval,
  getShortestIntervalSec,
  getShotTimeMs,
} from './timeLapseSchedule';

const START = '2027-03-27T12:00:00+01:00';
const TIME_LAPSE = createTimeLapse({ id: 'a', name: 'Atrium', createdAt: START, count: 5, intervalSec: 10 });

afterEach(() => {
  Settings.defaultZone = 'system';
});

describe('getShotTimeMs', () => {
  it('keeps 24 elapsed hours between shots across a daylight-saving change', () => {
    Settings.defaultZone = 'Europe/Berlin';

    const timeMs = getShotTimeMs({ ...TIME_LAPSE, intervalSec: 86_400 }, 1);

    expect(timeMs).toBe(Date.parse('2027-03-28T13:00:00+02:00'));
  });
});

describe('countOverdueShots', () => {
  it('does not count a shot that is due exactly now', () => {
    expect(countOverdueShots(TIME_LAPSE, Date.parse(START) + 20_000)).toBe(2);
  });

  it('counts no more shots than remain', () => {
    expect(countOverdueShots({ ...TIME_LAPSE, completed: 2 }, Date.parse(START) + 3_600_000)).toBe(3);
  });
});

describe('the interval', () => {
  it('must exceed the bracket’s duration plus one second', () => {
    // 2.5 s of exposure and 0.4 s of readout.
    expect(getShortestIntervalSec([0.5, 2])).toBe(4);
  });

  it('drops the longest frames that do not fit', () => {
    expect(fitBracketToInterval([1 / 15, 1 / 4, 1, 4], 5)).toEqual([1 / 15, 1 / 4, 1]);
  });

  it('never leaves fewer than two frames', () => {
    expect(fitBracketToInterval([1, 4], 2)).toEqual([1, 4]);
  });
});

describe('formatCountdown', () => {
  it.each([
    [-500, '0:00'],
    [257_100, '4:18'],
    [7_458_000, '2:04:18'],
    [266_400_000, '3 d 2 h'],
  ])('formats %i ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});

describe('groupShotStatuses', () => {
  it('marks a group as missed if one of its shots is', () => {
    const timeLapse = { ...TIME_LAPSE, count: 8, completed: 3, missed: 1, missedIndexes: [3] };

    expect(groupShotStatuses(timeLapse, 4)).toEqual(['completed', 'missed', 'pending', 'pending']);
  });
});
