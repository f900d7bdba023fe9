import { downsampleProfile } from './profile';

it('keeps a peak of one pixel when it downsamples a profile', () => {
  const profile = Array.from({ length: 1000 }, (_, distancePx) => ({
    distancePx,
    cdm2: distancePx === 437 ? 9000 : 50,
    coverage: 'valid' as const,
  }));

  const samples = downsampleProfile(profile, 10);

  expect(samples.length).toBeLessThanOrEqual(20);
  expect(samples).toContainEqual({ distancePx: 437, cdm2: 9000, coverage: 'valid' });
});
