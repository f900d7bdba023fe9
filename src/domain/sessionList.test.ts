import { groupByDay, matchesQuery } from './sessionList';

describe('groupByDay', () => {
  it('lists the newest entry first under one heading per day', () => {
    const items = groupByDay([
      { type: 'session', id: 'monday', createdAt: '2027-01-04T12:00:00' },
      { type: 'session', id: 'tuesday-late', createdAt: '2027-01-05T23:30:00' },
      { type: 'timeLapse', id: 'tuesday-early', createdAt: '2027-01-05T00:30:00' },
    ]);

    expect(items.map((item) => (item.type === 'day' ? 'day' : item.id))).toEqual([
      'day',
      'tuesday-late',
      'tuesday-early',
      'day',
      'monday',
    ]);
  });
});

describe('matchesQuery', () => {
  it('ignores case, accents and word order', () => {
    expect(matchesQuery('South façade, full day', ' FACADE south ')).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesQuery('South façade', 'north facade')).toBe(false);
  });
});
