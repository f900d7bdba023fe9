import type { FrameFormat, Lens, LensCapabilities } from '../../src/domain/lens';
import type { StoragePath } from '../../src/services/fileSystem';

/** The values of each enumerated setting, default first. */
export const CAMERA_SETTING_CHOICES = {
  permission: ['granted', 'undetermined', 'denied'],
  /** What the user answers when the permission is requested. */
  promptAnswer: ['granted', 'denied'],
  lensSet: ['threeLenses', 'oneLensWithoutRaw', 'none'],
  frameSize: ['standard', 'tiny', 'full'],
  /** `sunlit` has more contrast than nine frames cover. */
  lightLevel: ['ordinary', 'dim', 'sunlit'],
  fault: ['none', 'failsMidBracket', 'interrupted', 'neverAnswers', 'ignoresExposure', 'busy'],
} as const;

type Choices = typeof CAMERA_SETTING_CHOICES;

export type CameraSettings = { -readonly [Name in keyof Choices]: Choices[Name][number] } & {
  /** Multiplies the scene's luminance. */
  lightFactor: number;
  /** Time that each frame takes. At 0 the camera uses no timer. */
  frameDelayMs: number;
  /** The frame at which `failsMidBracket` and `interrupted` reject. Shorter brackets succeed. */
  faultFrameIndex: number;
  /** Time after which `neverAnswers` rejects with `cameraTimeout`. */
  timeoutMs: number;
};

export const DEFAULT_CAMERA_SETTINGS: Readonly<CameraSettings> = {
  permission: 'granted',
  promptAnswer: 'granted',
  lensSet: 'threeLenses',
  frameSize: 'standard',
  lightLevel: 'ordinary',
  fault: 'none',
  lightFactor: 1,
  frameDelayMs: 0,
  faultFrameIndex: 3,
  timeoutMs: 5000,
};

/** Frames are stored in landscape and shown in portrait, as a phone held upright writes them. */
export const SENSOR_SIZES = {
  tiny: { sensorWidth: 64, sensorHeight: 48 },
  standard: { sensorWidth: 1536, sensorHeight: 1152 },
  full: { sensorWidth: 4032, sensorHeight: 3024 },
} as const;

/** The fields of view are those of the scene files. */
const OPTICS: Record<Lens, Pick<LensCapabilities, 'aperture' | 'fieldOfViewDeg'>> = {
  ultraWide: { aperture: 2.2, fieldOfViewDeg: 106.26 },
  wide: { aperture: 1.8, fieldOfViewDeg: 68.38 },
  tele: { aperture: 2.8, fieldOfViewDeg: 31.65 },
};

const LENS_SETS: Record<CameraSettings['lensSet'], Lens[]> = {
  threeLenses: ['ultraWide', 'wide', 'tele'],
  oneLensWithoutRaw: ['wide'],
  none: [],
};

export function listLenses({ lensSet, frameSize }: CameraSettings): LensCapabilities[] {
  return LENS_SETS[lensSet].map((lens) => ({
    lens,
    isRawSupported: lensSet !== 'oneLensWithoutRaw',
    minExposureSec: 1 / 128_000,
    maxExposureSec: 4,
    minIso: 50,
    maxIso: 3200,
    ...OPTICS[lens],
    ...SENSOR_SIZES[frameSize],
  }));
}

export interface FrameRequest extends Pick<CameraSettings, 'lightLevel' | 'lightFactor'> {
  capabilities: LensCapabilities;
  format: FrameFormat;
  exposureSec: number;
  seed: number;
  /** EXIF form, `YYYY:MM:DD HH:MM:SS`. */
  dateTimeOriginal: string;
  outputPath: StoragePath;
}

/** The part of the simulated camera that needs Node. Arguments and results are JSON values. */
export interface CameraSensor {
  writeFrame(request: FrameRequest): Promise<void>;
  removeFrames(paths: StoragePath[]): Promise<void>;
  /** Returns a tone-mapped picture of the lens's scene as a data URI. */
  getPreviewUri(lens: Lens): Promise<string>;
}
