/** A DNG 1.4 writer for Bayer frames. */
import { CAMERA_NEUTRAL, COLOR_MATRIX_D65, COLOR_MATRIX_ILLUMINANT_A, D65_CHROMATICITY } from './color';
import { createImageDataFields } from './dngImageData';
import { CAMERA_MODEL, createExifFields, createRootFields } from './exif';
import { resolveDngOptions, type DngOptions, type DngSettings } from './frameOptions';
import { getStoredSize, type Scene } from './scene';
import { exposeMosaic, getActiveSize, getCfaColors, type Mosaic } from './sensor';
import { encodeGainMapOpcodes, encodeOpcodeList, encodeVignetteOpcode } from './shading';
import { Tag } from './tags';
import { createField, createTextField, encodeTiff, type TiffDirectory } from './tiff';

const Photometric = { rgb: 2, colorFilterArray: 32803 } as const;
const ILLUMINANT_A = { code: 17, matrix: COLOR_MATRIX_ILLUMINANT_A };
const ILLUMINANT_D65 = { code: 21, matrix: COLOR_MATRIX_D65 };
const THUMBNAIL_SIDE = 16;

function createLevelFields(settings: DngSettings): TiffDirectory {
  const { blackLevels, linearizationTable, noise } = settings;
  const repeatSide = Math.sqrt(blackLevels.length);
  const hasNoise = noise.shot > 0;
  return {
    [Tag.LinearizationTable]: linearizationTable && createField('short', linearizationTable),
    [Tag.BlackLevelRepeatDim]: createField('short', [repeatSide, repeatSide]),
    [Tag.BlackLevel]: createField(blackLevels.every(Number.isInteger) ? 'short' : 'rational', blackLevels),
    [Tag.WhiteLevel]: createField(settings.layout === 'iphone' ? 'short' : 'long', settings.whiteLevel),
    [Tag.NoiseProfile]: hasNoise ? createField('double', [noise.shot, noise.read]) : null,
  };
}

function createAreaFields(settings: DngSettings): TiffDirectory {
  const { maskedBorder, cropMargin } = settings;
  const active = getActiveSize(settings);
  const crop = getStoredSize(settings, settings.orientation);
  const { top = 0, left = 0 } = maskedBorder ?? {};
  const activeArea = createField('long', [top, left, top + active.height, left + active.width]);
  return {
    [Tag.ActiveArea]: maskedBorder || settings.layout === 'android' ? activeArea : null,
    ...(cropMargin > 0 && {
      [Tag.DefaultCropOrigin]: createField('long', [cropMargin, cropMargin]),
      [Tag.DefaultCropSize]: createField('long', [crop.width, crop.height]),
    }),
  };
}

function createOpcodeFields(settings: DngSettings): TiffDirectory {
  switch (settings.shading) {
    case 'none':
      return {};
    case 'vignetteRadial':
      return { [Tag.OpcodeList3]: createField('undefined', encodeOpcodeList([encodeVignetteOpcode()])) };
    case 'gainMaps': {
      const gainMaps = encodeGainMapOpcodes(getActiveSize(settings));
      return {
        [Tag.OpcodeList2]: createField('undefined', encodeOpcodeList(gainMaps)),
        [Tag.OpcodeList3]: createField('undefined', encodeOpcodeList([])),
      };
    }
  }
}

function createRawFields(mosaic: Mosaic, settings: DngSettings): TiffDirectory {
  return {
    [Tag.NewSubfileType]: createField('long', 0),
    [Tag.PhotometricInterpretation]: createField('short', Photometric.colorFilterArray),
    [Tag.CfaRepeatPatternDim]: createField('short', [2, 2]),
    [Tag.CfaPattern]: createField('byte', getCfaColors(settings)),
    [Tag.CfaPlaneColor]: createField('byte', [0, 1, 2]),
    ...createImageDataFields(mosaic, settings),
    ...createLevelFields(settings),
    ...createAreaFields(settings),
    ...createOpcodeFields(settings),
    ...settings.rawTags,
  };
}

function createProfileFields({ layout, whiteBalanceTag }: DngSettings): TiffDirectory {
  const [first, second] =
    layout === 'iphone' ? [ILLUMINANT_A, ILLUMINANT_D65] : [ILLUMINANT_D65, ILLUMINANT_A];
  return {
    [Tag.DngVersion]: createField('byte', [1, 4, 0, 0]),
    [Tag.DngBackwardVersion]: createField('byte', [1, 3, 0, 0]),
    [Tag.UniqueCameraModel]: createTextField(CAMERA_MODEL),
    [Tag.ColorMatrix1]: createField('signedRational', first.matrix),
    [Tag.ColorMatrix2]: createField('signedRational', second.matrix),
    [Tag.CalibrationIlluminant1]: createField('short', first.code),
    [Tag.CalibrationIlluminant2]: createField('short', second.code),
    ...(whiteBalanceTag === 'asShotNeutral'
      ? { [Tag.AsShotNeutral]: createField('rational', CAMERA_NEUTRAL) }
      : { [Tag.AsShotWhiteXy]: createField('rational', D65_CHROMATICITY) }),
  };
}

/** A gray reduced-resolution image, which a reader must skip. */
function createThumbnailFields(): TiffDirectory {
  const pixels = new Uint8Array(THUMBNAIL_SIDE * THUMBNAIL_SIDE * 3).fill(128);
  return {
    [Tag.NewSubfileType]: createField('long', 1),
    [Tag.ImageWidth]: createField('long', THUMBNAIL_SIDE),
    [Tag.ImageLength]: createField('long', THUMBNAIL_SIDE),
    [Tag.BitsPerSample]: createField('short', [8, 8, 8]),
    [Tag.Compression]: createField('short', 1),
    [Tag.PhotometricInterpretation]: createField('short', Photometric.rgb),
    [Tag.StripOffsets]: { blocks: [pixels] },
    [Tag.SamplesPerPixel]: createField('short', 3),
    [Tag.RowsPerStrip]: createField('long', THUMBNAIL_SIDE),
    [Tag.StripByteCounts]: createField('long', pixels.length),
  };
}

/** Returns a DNG file of given samples. `options` must describe the mosaic's size if they crop or shade it. */
export function encodeDng(mosaic: Mosaic, options: DngOptions = {}): Buffer {
  const settings = resolveDngOptions(options);
  const rawFields = createRawFields(mosaic, settings);
  const layoutFields =
    settings.layout === 'iphone'
      ? { ...createThumbnailFields(), [Tag.SubIfds]: { directories: [rawFields] } }
      : { ...createExifFields(settings), ...rawFields };
  const root = {
    ...createRootFields(settings),
    ...createProfileFields(settings),
    ...layoutFields,
    ...settings.rootTags,
  };
  return encodeTiff(root, settings.byteOrder);
}

/** Returns the DNG file that a phone would write for `scene`. */
export function createDng(scene: Scene, options: DngOptions = {}): Buffer {
  return encodeDng(exposeMosaic(scene, options), options);
}
