import { createStatistics } from '../../../test/support/createStatistics';
import { createMapSettings, resolveGlareThreshold } from './mapSettings';
import { DEFAULT_SETTINGS } from './settings';

const { glare } = createMapSettings('session', DEFAULT_SETTINGS);
const relativeGlare = { ...glare, thresholdType: 'relative' } as const;

describe('resolveGlareThreshold', () => {
  it('is 2,000 cd/m² by default, whatever the calibration', () => {
    expect(resolveGlareThreshold(glare, createStatistics(100), 1.5).cdm2).toBe(2000);
  });

  it('is five times the calibrated mean of the reference when relative', () => {
    expect(resolveGlareThreshold(relativeGlare, createStatistics(100), 1.5).cdm2).toBe(750);
  });

  it('returns to the fixed threshold without a reference', () => {
    expect(resolveGlareThreshold(relativeGlare, undefined, 1)).toEqual({ cdm2: 2000, isRelative: false });
  });
});
