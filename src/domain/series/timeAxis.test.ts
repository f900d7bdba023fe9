import { getTimeTicks } from './timeAxis';

const LOCALE = { languageTag: 'en-GB', decimalSeparator: '.', groupingSeparator: ',', uses24HourClock: true };

/** The times have no offset, so they are in the zone of the machine, as the ticks are. */
function listLabels(start, end, maxTickCount = 4) {
  return getTimeTicks(Date.parse(start), Date.parse(end), maxTickCount, LOCALE).map(({ label }) => label);
}

it('labels a working day with round hours', () => {
  expect(listLabels('2026-03-20T08:00', '2026-03-20T18:00')).toEqual(['09:00', '12:00', '15:00', '18:00']);
});

it('shows seconds for a run shorter than a minute', () => {
  expect(listLabels('2026-03-20T08:00:00', '2026-03-20T08:00:45')).toEqual([
    '08:00:00',
    '08:00:15',
    '08:00:30',
    '08:00:45',
  ]);
});

it('labels midnight with the date', () => {
  expect(listLabels('2026-03-20T18:00', '2026-03-21T05:00')).toContain('21 Mar');
});

it('has one tick for a single shot', () => {
  expect(listLabels('2026-03-20T08:00:05.250', '2026-03-20T08:00:05.250')).toEqual(['08:00:05']);
});
