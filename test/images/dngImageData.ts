/** Cuts a mosaic into strips or tiles and encodes them. */
import type { DngSettings } from './frameOptions';
import { encodeLosslessJpeg } from './losslessJpeg';
import type { Size } from './scene';
import type { Mosaic } from './sensor';
import { Tag } from './tags';
import { createField, type TiffDirectory } from './tiff';

const COMPRESSION_CODES = { none: 1, losslessJpeg: 7 } as const;

/** Samples beyond the mosaic's edge are zero. */
function copyBlock(mosaic: Mosaic, left: number, top: number, { width, height }: Size): Mosaic {
  const samples = new Uint16Array(width * height);
  const columnCount = Math.min(width, mosaic.width - left);
  const rowCount = Math.min(height, mosaic.height - top);
  for (let row = 0; row < rowCount; row++) {
    const start = (top + row) * mosaic.width + left;
    samples.set(mosaic.samples.subarray(start, start + columnCount), row * width);
  }
  return { width, height, samples };
}

/** Packs most significant bit first in either byte order; each row starts on a byte boundary. */
function packSamples({ width, height, samples }: Mosaic, bitsPerSample: number): Uint8Array {
  const bytes = new Uint8Array(Math.ceil((width * bitsPerSample) / 8) * height);
  let size = 0;
  for (let row = 0; row < height; row++) {
    let pendingBits = 0;
    let pendingCount = 0;
    for (const sample of samples.subarray(row * width, (row + 1) * width)) {
      pendingBits = (pendingBits << bitsPerSample) | sample;
      for (pendingCount += bitsPerSample; pendingCount >= 8; pendingCount -= 8) {
        bytes[size++] = pendingBits >> (pendingCount - 8);
      }
    }
    if (pendingCount > 0) {
      bytes[size++] = pendingBits << (8 - pendingCount);
    }
  }
  return bytes;
}

function encodeBlock(block: Mosaic, settings: DngSettings): Uint8Array {
  if (settings.compression === 'losslessJpeg') {
    return encodeLosslessJpeg(block.samples, { ...settings, width: block.width, height: block.height });
  }
  if (settings.bitsPerSample !== 16) {
    return packSamples(block, settings.bitsPerSample);
  }
  const bytes = Buffer.from(block.samples.buffer);
  return settings.byteOrder === 'bigEndian' ? bytes.swap16() : bytes;
}

function encodeBlocks(mosaic: Mosaic, settings: DngSettings): Uint8Array[] {
  const { tileSize, rowsPerStrip } = settings;
  const blocks: Uint8Array[] = [];
  for (let top = 0; top < mosaic.height; top += tileSize?.height ?? rowsPerStrip) {
    const size = tileSize ?? { width: mosaic.width, height: Math.min(rowsPerStrip, mosaic.height - top) };
    for (let left = 0; left < mosaic.width; left += size.width) {
      blocks.push(encodeBlock(copyBlock(mosaic, left, top, size), settings));
    }
  }
  return blocks;
}

export function createImageDataFields(mosaic: Mosaic, settings: DngSettings): TiffDirectory {
  const blocks = encodeBlocks(mosaic, settings);
  const byteCounts = blocks.map((block) => block.length);
  const blockFields: TiffDirectory = settings.tileSize
    ? {
        [Tag.TileWidth]: createField('long', settings.tileSize.width),
        [Tag.TileLength]: createField('long', settings.tileSize.height),
        [Tag.TileOffsets]: { blocks },
        [Tag.TileByteCounts]: createField('long', byteCounts),
      }
    : {
        [Tag.RowsPerStrip]: createField('long', settings.rowsPerStrip),
        [Tag.StripOffsets]: { blocks },
        [Tag.StripByteCounts]: createField('long', byteCounts),
      };
  return {
    [Tag.ImageWidth]: createField('long', mosaic.width),
    [Tag.ImageLength]: createField('long', mosaic.height),
    [Tag.BitsPerSample]: createField('short', settings.bitsPerSample),
    [Tag.Compression]: createField('short', COMPRESSION_CODES[settings.compression]),
    [Tag.SamplesPerPixel]: createField('short', 1),
    [Tag.PlanarConfiguration]: createField('short', 1),
    ...blockFields,
  };
}
