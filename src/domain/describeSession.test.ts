import { ENGLISH_LOCALE } from '../../test/support/locales';
import { describeMergeReport } from './describeSession';

const steadyFrame = { shiftXPx: 0, shiftYPx: 0, rotationDeg: 0, exposureCorrection: 1, saturatedFraction: 0 };
const cleanReport = {
  frames: [steadyFrame, steadyFrame],
  ghostFraction: 0,
  clippedFraction: 0,
  tooDarkFraction: 0,
  isLensShadingCorrected: true,
  whitePoint: { x: 0.3127, y: 0.329 },
};

function listWarnings(changes, isRaw = true) {
  return describeMergeReport({ ...cleanReport, ...changes }, isRaw, ENGLISH_LOCALE)
    .filter((finding) => finding.isWarning)
    .map((finding) => finding.title);
}

describe('describeMergeReport', () => {
  it('has no warning for a clean RAW merge', () => {
    expect(listWarnings({})).toEqual([]);
  });

  it.each([
    ['Something moved', { ghostFraction: 0.02 }],
    ['Some parts are clipped', { clippedFraction: 1e-6 }],
    ['Some parts are too dark', { tooDarkFraction: 0.1 }],
    ['No lens correction', { isLensShadingCorrected: false }],
    ['Light changed between frames', { frames: [steadyFrame, { ...steadyFrame, exposureCorrection: 0.8 }] }],
  ])('warns "%s"', (expectedTitle, changes) => {
    expect(listWarnings(changes)).toEqual([expectedTitle]);
  });

  it('warns that JPEG frames are less accurate', () => {
    expect(listWarnings({}, false)).toEqual(['Not RAW']);
  });

  it('states the largest camera movement', () => {
    const frames = [steadyFrame, { ...steadyFrame, shiftXPx: 3, shiftYPx: -4, rotationDeg: -0.25 }];

    const [finding] = describeMergeReport({ ...cleanReport, frames }, true, ENGLISH_LOCALE);

    expect(finding.description).toBe('The frames were aligned by up to 5.0 px and 0.25°.');
  });
});
