/** A lossless JPEG encoder (ITU-T T.81, annex H) with one optimal Huffman table per component. */

export interface LosslessJpegOptions {
  /** Samples per row, over all interleaved components. A multiple of `componentCount`. */
  width: number;
  height: number;
  componentCount: number;
  /** Bits per sample, 2 to 16. */
  precision: number;
  /** Selection value of table H.1, 1 to 7. */
  predictor: number;
}

interface HuffmanTable {
  /** Code and code length by difference category. */
  codes: Int32Array;
  lengths: Int32Array;
  /** The body of a DHT segment after its identifier: 16 counts, then the symbols. */
  definition: number[];
}

const CATEGORY_COUNT = 17;
const MAX_CODE_LENGTH = 16;
const Marker = { SOF3: 0xc3, DHT: 0xc4, SOI: 0xd8, EOI: 0xd9, SOS: 0xda } as const;

function predictSample(predictor: number, left: number, above: number, aboveLeft: number): number {
  switch (predictor) {
    case 1:
      return left;
    case 2:
      return above;
    case 3:
      return aboveLeft;
    case 4:
      return left + above - aboveLeft;
    case 5:
      return left + ((above - aboveLeft) >> 1);
    case 6:
      return above + ((left - aboveLeft) >> 1);
    default:
      return (left + above) >> 1;
  }
}

/** Returns each sample minus its prediction, modulo 2^16. */
function computeDifferences(samples: Uint16Array, options: LosslessJpegOptions): Int16Array {
  const { width, height, componentCount, precision, predictor } = options;
  const differences = new Int16Array(width * height);
  for (let row = 0; row < height; row++) {
    const rowStart = row * width;
    for (let index = rowStart; index < rowStart + componentCount; index++) {
      differences[index] = samples[index]! - (row === 0 ? 1 << (precision - 1) : samples[index - width]!);
    }
    const isLeftPredicted = row === 0 || predictor === 1;
    for (let index = rowStart + componentCount; index < rowStart + width; index++) {
      const left = samples[index - componentCount]!;
      const prediction = isLeftPredicted
        ? left
        : predictSample(predictor, left, samples[index - width]!, samples[index - width - componentCount]!);
      differences[index] = samples[index]! - prediction;
    }
  }
  return differences;
}

function getCategory(difference: number): number {
  return 32 - Math.clz32(Math.abs(difference));
}

/** Returns the number of codes of each length, at most 16 bits and none all ones (annex K.2). */
function countCodesByLength(frequencies: number[]): number[] {
  const reservedFrequency = 0;
  let trees = [...frequencies, reservedFrequency].map((weight) => ({ weight, depths: [0] }));
  while (trees.length > 1) {
    const [first, second, ...rest] = trees.sort((a, b) => a.weight - b.weight);
    const depths = [...first!.depths, ...second!.depths].map((depth) => depth + 1);
    trees = [...rest, { weight: first!.weight + second!.weight, depths }];
  }
  const counts = new Array<number>(CATEGORY_COUNT + 1).fill(0);
  trees[0]!.depths.forEach((depth) => counts[depth]!++);
  for (let length = CATEGORY_COUNT; length > MAX_CODE_LENGTH; length--) {
    while (counts[length]! > 0) {
      const shorter = counts.slice(0, length - 1).findLastIndex((count) => count > 0);
      counts[length]! -= 2;
      counts[length - 1]! += 1;
      counts[shorter + 1]! += 2;
      counts[shorter]! -= 1;
    }
  }
  counts[counts.findLastIndex((count) => count > 0)]!--;
  return counts.slice(1, MAX_CODE_LENGTH + 1);
}

function buildHuffmanTable(differences: Int16Array, component: number, componentCount: number): HuffmanTable {
  const frequencies = new Int32Array(CATEGORY_COUNT);
  for (let index = component; index < differences.length; index += componentCount) {
    frequencies[getCategory(differences[index]!)]!++;
  }
  const symbols = [...frequencies.keys()]
    .filter((category) => frequencies[category]! > 0)
    .sort((a, b) => frequencies[b]! - frequencies[a]!);
  const counts = countCodesByLength(symbols.map((category) => frequencies[category]!));
  const codes = new Int32Array(CATEGORY_COUNT);
  const lengths = new Int32Array(CATEGORY_COUNT);
  const pendingSymbols = [...symbols];
  let code = 0;
  counts.forEach((count, lengthIndex) => {
    for (const category of pendingSymbols.splice(0, count)) {
      codes[category] = code++;
      lengths[category] = lengthIndex + 1;
    }
    code <<= 1;
  });
  return { codes, lengths, definition: [...counts, ...symbols] };
}

/** Writes entropy-coded data, most significant bit first, with a zero byte after each 0xFF. */
class BitWriter {
  private readonly output: Uint8Array;
  private size = 0;
  private pendingBits = 0;
  private pendingCount = 0;

  constructor(capacity: number) {
    this.output = Buffer.allocUnsafe(capacity);
  }

  /** `bitCount` is at most 16. */
  writeBits(bits: number, bitCount: number): void {
    // 30 bits stay a small integer in V8; older bits have been written.
    this.pendingBits = ((this.pendingBits << bitCount) | bits) & 0x3fffffff;
    this.pendingCount += bitCount;
    while (this.pendingCount >= 8) {
      this.pendingCount -= 8;
      const byte = (this.pendingBits >> this.pendingCount) & 0xff;
      this.output[this.size++] = byte;
      if (byte === 0xff) {
        this.output[this.size++] = 0;
      }
    }
  }

  /** Pads the last byte with ones. */
  finishBytes(): Uint8Array {
    this.writeBits(0x7f, 7);
    return this.output.subarray(0, this.size);
  }
}

function encodeScan(differences: Int16Array, tables: HuffmanTable[]): Uint8Array {
  // A sample takes at most 31 bits, and byte stuffing at most doubles them.
  const writer = new BitWriter(differences.length * 8 + 2);
  for (let index = 0; index < differences.length; index++) {
    const { codes, lengths } = tables[index % tables.length]!;
    const difference = differences[index]!;
    const category = getCategory(difference);
    // Category 16 has no extra bits. A negative difference is stored minus one.
    const extraCount = category & 15;
    writer.writeBits(codes[category]!, lengths[category]!);
    writer.writeBits((difference + (difference >> 31)) & ((1 << extraCount) - 1), extraCount);
  }
  return writer.finishBytes();
}

function splitWord(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function encodeSegment(marker: number, body: number[]): Uint8Array {
  return Uint8Array.from([0xff, marker, ...splitWord(body.length + 2), ...body]);
}

export function encodeLosslessJpeg(samples: Uint16Array, options: LosslessJpegOptions): Buffer {
  const { width, height, componentCount, precision, predictor } = options;
  if (width % componentCount !== 0) {
    throw new RangeError(`width must be a multiple of componentCount ${componentCount}, received ${width}`);
  }
  const differences = computeDifferences(samples, options);
  const components = Array.from({ length: componentCount }, (_, component) => component);
  const tables = components.map((component) => buildHuffmanTable(differences, component, componentCount));
  return Buffer.concat([
    Uint8Array.of(0xff, Marker.SOI),
    encodeSegment(Marker.SOF3, [
      precision,
      ...splitWord(height),
      ...splitWord(width / componentCount),
      componentCount,
      ...components.flatMap((component) => [component, 0x11, 0]),
    ]),
    ...tables.map((table, component) => encodeSegment(Marker.DHT, [component, ...table.definition])),
    encodeSegment(Marker.SOS, [
      componentCount,
      ...components.flatMap((component) => [component, component << 4]),
      ...[predictor, 0, 0],
    ]),
    encodeScan(differences, tables),
    Uint8Array.of(0xff, Marker.EOI),
  ]);
}
