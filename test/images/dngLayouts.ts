/** Every way of storing a mosaic that the engine reads. All store the same 12-bit samples without loss. */
import { encodeDng } from './dng';
import type { DngOptions } from './frameOptions';
import {
  createSingleTileFields,
  encodeLosslessJpegVariant,
  type LosslessJpegVariant,
} from './losslessJpegVariants';
import type { Mosaic } from './sensor';

/** The mosaic's width must be a multiple of 12, and its height even. `options` apply on top of the layout's. */
export type LayoutEncoder = (mosaic: Mosaic, options?: DngOptions) => Buffer;

function createEncoder(layoutOptions: DngOptions): LayoutEncoder {
  return (mosaic, options) =>
    encodeDng(mosaic, { width: mosaic.width, height: mosaic.height, ...layoutOptions, ...options });
}

function createVariantEncoder(getVariant: (width: number) => LosslessJpegVariant): LayoutEncoder {
  return (mosaic, options) => {
    const stream = encodeLosslessJpegVariant(mosaic, getVariant(mosaic.width));
    return createEncoder({ rawTags: createSingleTileFields(mosaic, stream) })(mosaic, options);
  };
}

const STRIPS: DngOptions = { compression: 'none', tileSize: null };

export const DNG_LAYOUTS = {
  'lossless JPEG tiles': createEncoder({}),
  'little-endian lossless JPEG tiles': createEncoder({ byteOrder: 'littleEndian' }),
  'lossless JPEG strips': createEncoder({ tileSize: null, rowsPerStrip: 10 }),
  'lossless JPEG of precision 16': createEncoder({ precision: 16 }),
  'lossless JPEG with 1 component': createEncoder({ componentCount: 1 }),
  'lossless JPEG with 3 components': createEncoder({ componentCount: 3 }),
  'lossless JPEG with 4 components': createEncoder({ componentCount: 4 }),
  'lossless JPEG with predictor 2': createEncoder({ predictor: 2 }),
  'lossless JPEG with predictor 3': createEncoder({ predictor: 3 }),
  'lossless JPEG with predictor 4': createEncoder({ predictor: 4 }),
  'lossless JPEG with predictor 5': createEncoder({ predictor: 5 }),
  'lossless JPEG with predictor 6': createEncoder({ predictor: 6 }),
  'lossless JPEG with predictor 7': createEncoder({ predictor: 7 }),
  'lossless JPEG with 16-bit codes': createVariantEncoder(() => ({})),
  'lossless JPEG with a restart marker after each row': createVariantEncoder(() => ({ rowsPerInterval: 1 })),
  'lossless JPEG with a restart marker after 5 rows': createVariantEncoder(() => ({ rowsPerInterval: 5 })),
  'a JPEG frame twice as wide as its tile': createVariantEncoder((width) => ({ rowSampleCount: 2 * width })),
  'a JPEG frame half as wide as its tile': createVariantEncoder((width) => ({ rowSampleCount: width / 2 })),
  'little-endian strips in IFD0': createEncoder({ layout: 'android', cropMargin: 0 }),
  'big-endian strips': createEncoder({ ...STRIPS, rowsPerStrip: 7 }),
  'uncompressed tiles': createEncoder({ compression: 'none' }),
  'packed 12-bit strips': createEncoder({ ...STRIPS, bitsPerSample: 12 }),
  'packed 13-bit tiles': createEncoder({ compression: 'none', bitsPerSample: 13 }),
  'little-endian packed 14-bit strips': createEncoder({
    ...STRIPS,
    bitsPerSample: 14,
    byteOrder: 'littleEndian',
  }),
} satisfies Record<string, LayoutEncoder>;
