import { LOCALES } from '../../test/fakes/deviceServices';
import { validateTimeLapseForm, type TimeLapseForm } from './timeLapseForm';

function validateForm(changes: Partial<TimeLapseForm>) {
  return validateTimeLapseForm(
    { count: '3', hours: '', minutes: '', seconds: '10', startMs: null, ...changes },
    { shortestIntervalSec: 4, nowMs: 1000, locale: LOCALES['en-US'] },
  );
}

describe('validateTimeLapseForm', () => {
  it.each(['2', '999', ' 12 '])('accepts the count "%s"', (count) => {
    expect(validateForm({ count }).schedule?.count).toBe(Number(count));
  });

  it.each(['1', '1000', '1,000', '', '2.5', '-3', 'ten'])(
    'refuses the count "%s" with the range',
    (count) => {
      expect(validateForm({ count }).errors.count).toContain('2–999');
    },
  );

  it('adds the interval fields, also past 59', () => {
    expect(validateForm({ hours: '1', minutes: '90', seconds: '5' }).schedule?.intervalSec).toBe(9005);
  });

  it('accepts an interval of exactly 24 hours', () => {
    expect(validateForm({ hours: '24', seconds: '0' }).isValid).toBe(true);
  });

  it.each([{ seconds: '0' }, { hours: '24', seconds: '1' }])(
    'refuses the interval %j with the range',
    (fields) => {
      expect(validateForm(fields).errors.interval).toContain('1 second to 24 hours');
    },
  );

  it('refuses a fraction in an interval field', () => {
    expect(validateForm({ minutes: '1.5' }).errors.interval).toContain('whole');
  });

  it('names the shortest usable interval if the interval is too short', () => {
    expect(validateForm({ seconds: '3' }).errors.interval).toContain('at least 4 s');
  });

  it('refuses a start in the past', () => {
    expect(validateForm({ startMs: 999 }).isValid).toBe(false);
  });
});
