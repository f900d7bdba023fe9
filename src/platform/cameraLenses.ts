import { lensSchema, type Lens, type LensCapabilities } from '../domain/lens';
import type { NativeLens } from './cameraModule';

/** Main cameras span about 60° to 77° along the long side; ultra wide ones over 90°, tele ones under 45°. */
const MIN_ULTRA_WIDE_FIELD_OF_VIEW_DEG = 85;
const MAX_TELE_FIELD_OF_VIEW_DEG = 50;

export interface PhoneLens {
  id: string;
  capabilities: LensCapabilities;
}

function classifyLens({ fieldOfViewDeg }: NativeLens): Lens {
  if (fieldOfViewDeg >= MIN_ULTRA_WIDE_FIELD_OF_VIEW_DEG) {
    return 'ultraWide';
  }
  return fieldOfViewDeg <= MAX_TELE_FIELD_OF_VIEW_DEG ? 'tele' : 'wide';
}

/** Returns at most one manual-exposure lens of each class, widest first, preferring one with RAW. */
export function selectLenses(nativeLenses: NativeLens[]): PhoneLens[] {
  return lensSchema.options.flatMap((lens) => {
    const candidates = nativeLenses.filter(
      (candidate) => candidate.isManualExposureSupported && classifyLens(candidate) === lens,
    );
    const selected = candidates.find((candidate) => candidate.isRawSupported) ?? candidates[0];
    if (!selected) {
      return [];
    }
    const { id, isManualExposureSupported, ...limits } = selected;
    return [{ id, capabilities: { lens, ...limits } }];
  });
}
