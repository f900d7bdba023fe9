import type { ProfileSample } from './measurement';

/** Keeps the darkest and the brightest sample of each of `columnCount` runs, in order, so that no peak is lost. */
export function downsampleProfile(profile: ProfileSample[], columnCount: number): ProfileSample[] {
  if (profile.length <= 2 * columnCount) return profile;
  return Array.from({ length: columnCount }).flatMap((_, column) => {
    const run = profile.slice(
      Math.floor((column * profile.length) / columnCount),
      Math.floor(((column + 1) * profile.length) / columnCount),
    );
    const darkest = run.reduce((best, sample) => (sample.cdm2 < best.cdm2 ? sample : best));
    const brightest = run.reduce((best, sample) => (sample.cdm2 > best.cdm2 ? sample : best));
    return run.filter((sample) => sample === darkest || sample === brightest);
  });
}

/** Returns the sample nearest to `fraction` of the line's length. */
export function findProfileSample(profile: ProfileSample[], fraction: number): ProfileSample | undefined {
  return profile[Math.round(fraction * (profile.length - 1))];
}
