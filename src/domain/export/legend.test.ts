import { ENGLISH_LOCALE } from '../../../test/support/locales';
import { createSession } from '../records/session';
import { createSessionLegend } from './legend';

const COLOR_SCALE = { ramp: 'viridis', scale: 'log', min: 10, max: 5000 } as const;

function createLegend(fields) {
  const defaults = { id: 'a', name: 'A', createdAt: '2027-01-10T12:00:00Z', summary: { clippedFraction: 0 } };
  return createSessionLegend(createSession({ ...defaults, ...fields }), null, COLOR_SCALE, ENGLISH_LOCALE);
}

describe('createSessionLegend', () => {
  it('states the time of day at the site', () => {
    expect(createLegend({ createdAt: '2027-06-21T09:30:00.000+08:45' }).subtitle).toMatch(
      /^21 Jun 2027, 9:30 AM/,
    );
  });

  it('says that a session without a calibration is not calibrated', () => {
    expect(createLegend({})).toMatchObject({
      isCalibrated: false,
      footnote: 'Not calibrated against a luminance meter.',
    });
  });

  it('states the clipped fraction', () => {
    expect(createLegend({ summary: { clippedFraction: 0.012 } }).footnote).toContain(
      '1.2% of the image is clipped',
    );
  });
});
