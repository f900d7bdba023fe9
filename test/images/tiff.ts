/** A TIFF 6.0 writer. */

export type ByteOrder = 'littleEndian' | 'bigEndian';

const FIELD_TYPES = {
  byte: { code: 1, size: 1 },
  ascii: { code: 2, size: 1 },
  short: { code: 3, size: 2 },
  long: { code: 4, size: 4 },
  rational: { code: 5, size: 8 },
  undefined: { code: 7, size: 1 },
  signedRational: { code: 10, size: 8 },
  float: { code: 11, size: 4 },
  double: { code: 12, size: 8 },
} as const;

export type FieldType = keyof typeof FIELD_TYPES;

interface ValueField {
  type: FieldType;
  /** One number per element; a rational is given as its quotient. */
  values: ArrayLike<number>;
}

/** `directories` and `blocks` are stored elsewhere in the file, and the field holds their offsets. */
export type TiffField = ValueField | { directories: TiffDirectory[] } | { blocks: Uint8Array[] };

/** The fields of one IFD by tag number. A null or undefined field is not written. */
export type TiffDirectory = Record<number, TiffField | null | undefined>;

const HEADER_SIZE = 8;
const ENTRY_SIZE = 12;
const INLINE_VALUE_SIZE = 4;
const MAX_RATIONAL_TERM = 2 ** 31 - 1;

export function createField(type: FieldType, values: number | ArrayLike<number>): TiffField {
  return { type, values: typeof values === 'number' ? [values] : values };
}

export function createTextField(text: string): TiffField {
  return { type: 'ascii', values: Buffer.from(`${text}\0`) };
}

/** Returns the last continued-fraction convergent of `value` whose terms fit in 31 bits. */
function toFraction(value: number): [numerator: number, denominator: number] {
  const magnitude = Math.abs(value);
  let previous = { numerator: 1, denominator: 0 };
  let current = { numerator: Math.floor(magnitude), denominator: 1 };
  let remainder = magnitude % 1;
  while (Math.abs(current.numerator / current.denominator - magnitude) > magnitude * 1e-12) {
    const term = Math.floor(1 / remainder);
    remainder = 1 / remainder - term;
    const next = {
      numerator: term * current.numerator + previous.numerator,
      denominator: term * current.denominator + previous.denominator,
    };
    if (Math.max(next.numerator, next.denominator) > MAX_RATIONAL_TERM) {
      break;
    }
    [previous, current] = [current, next];
  }
  return [Math.sign(value) * current.numerator, current.denominator];
}

function encodeValues({ type, values }: ValueField, isLittleEndian: boolean): Uint8Array {
  const { size } = FIELD_TYPES[type];
  const view = new DataView(new ArrayBuffer(values.length * size));
  Array.from(values).forEach((value, index) => {
    const offset = index * size;
    if (size === 1) {
      view.setUint8(offset, value);
    } else if (type === 'short') {
      view.setUint16(offset, value, isLittleEndian);
    } else if (type === 'long') {
      view.setUint32(offset, value, isLittleEndian);
    } else if (type === 'float') {
      view.setFloat32(offset, value, isLittleEndian);
    } else if (type === 'double') {
      view.setFloat64(offset, value, isLittleEndian);
    } else {
      const [numerator, denominator] = toFraction(value);
      view.setInt32(offset, numerator, isLittleEndian);
      view.setInt32(offset + 4, denominator, isLittleEndian);
    }
  });
  return new Uint8Array(view.buffer);
}

/** Returns a TIFF file whose first IFD is `root`. Each IFD precedes its values and its image data. */
export function encodeTiff(root: TiffDirectory, byteOrder: ByteOrder): Buffer {
  const isLittleEndian = byteOrder === 'littleEndian';
  const chunks: Uint8Array[] = [];
  let fileSize = 0;

  function appendChunk(chunk: Uint8Array): number {
    const offset = fileSize;
    chunks.push(chunk);
    fileSize += chunk.length;
    return offset;
  }

  function alignToWord(): void {
    appendChunk(new Uint8Array(fileSize % 2));
  }

  function resolveField(field: TiffField): ValueField {
    if ('directories' in field) {
      return { type: 'long', values: field.directories.map(appendDirectory) };
    }
    return 'blocks' in field ? { type: 'long', values: field.blocks.map(appendChunk) } : field;
  }

  function appendDirectory(directory: TiffDirectory): number {
    // Integer keys enumerate in ascending order, which is the order that TIFF requires.
    const entries = Object.entries(directory).flatMap(([tag, field]) =>
      field ? [{ tag: Number(tag), field }] : [],
    );
    const table = new Uint8Array(2 + entries.length * ENTRY_SIZE + 4);
    const view = new DataView(table.buffer);
    alignToWord();
    const tableOffset = appendChunk(table);
    view.setUint16(0, entries.length, isLittleEndian);

    function writeEntry(entry: (typeof entries)[number]): void {
      const entryOffset = 2 + entries.indexOf(entry) * ENTRY_SIZE;
      const field = resolveField(entry.field);
      const bytes = encodeValues(field, isLittleEndian);
      view.setUint16(entryOffset, entry.tag, isLittleEndian);
      view.setUint16(entryOffset + 2, FIELD_TYPES[field.type].code, isLittleEndian);
      view.setUint32(entryOffset + 4, field.values.length, isLittleEndian);
      if (bytes.length <= INLINE_VALUE_SIZE) {
        table.set(bytes, entryOffset + 8);
      } else {
        alignToWord();
        view.setUint32(entryOffset + 8, appendChunk(bytes), isLittleEndian);
      }
    }

    entries.filter(({ field }) => 'values' in field).forEach(writeEntry);
    // In reverse, so that the EXIF IFD precedes the image data and the file ends with raw samples.
    entries
      .filter(({ field }) => !('values' in field))
      .reverse()
      .forEach(writeEntry);
    return tableOffset;
  }

  appendChunk(Buffer.from(isLittleEndian ? 'II' : 'MM'));
  appendChunk(encodeValues({ type: 'short', values: [42] }, isLittleEndian));
  appendChunk(encodeValues({ type: 'long', values: [HEADER_SIZE] }, isLittleEndian));
  appendDirectory(root);
  return Buffer.concat(chunks);
}
