/** Lens shading, and the DNG 1.4 opcodes that correct it. Coordinates are those of the active area. */
import type { Size } from './scene';

export type Shading = 'none' | 'vignetteRadial' | 'gainMaps';

/** Writes the correction gain of each photosite of `row` into `gains`. */
export type RowGainWriter = (row: number, gains: Float32Array) => void;

/** Gain is 1 + k0·r² + … + k4·r¹⁰, which is 3.07 in the corners. */
const VIGNETTE_COEFFICIENTS = [1.00492, 2.08811, -4.52302, 5.62184, -2.11768] as const;

const MAP_COLUMN_COUNT = 17;
const MAP_ROW_COUNT = 13;
/** Off center, so that a map applied in the wrong orientation gives a wrong result. */
const MAP_CENTER = { x: 0.47, y: 0.52 };
/** Approximate corner gain of each position of the 2×2 pattern, in row-major order. */
const MAP_CORNER_GAINS = [3.6, 3.2, 3.25, 2.9];

const OpcodeId = { FixVignetteRadial: 3, GainMap: 9 } as const;
const OPCODE_DNG_VERSION = 0x01030000;
const OPTIONAL_FLAG = 1;

function createGainMap(cornerGain: number): Float32Array {
  return Float32Array.from({ length: MAP_COLUMN_COUNT * MAP_ROW_COUNT }, (_, index) => {
    const x = (index % MAP_COLUMN_COUNT) / (MAP_COLUMN_COUNT - 1) - MAP_CENTER.x;
    const y = Math.floor(index / MAP_COLUMN_COUNT) / (MAP_ROW_COUNT - 1) - MAP_CENTER.y;
    return 1 + (cornerGain - 1) * 2 * (x * x + y * y);
  });
}

const GAIN_MAPS = MAP_CORNER_GAINS.map(createGainMap);

function writeVignetteGains({ width, height }: Size, row: number, gains: Float32Array): void {
  const [k0, k1, k2, k3, k4] = VIGNETTE_COEFFICIENTS;
  const radiusScale = 4 / (width * width + height * height);
  const y = row + 0.5 - height / 2;
  for (let column = 0; column < width; column++) {
    const x = column + 0.5 - width / 2;
    const r2 = (x * x + y * y) * radiusScale;
    gains[column] = 1 + r2 * (k0 + r2 * (k1 + r2 * (k2 + r2 * (k3 + r2 * k4))));
  }
}

function writeMapGains({ width, height }: Size, row: number, gains: Float32Array): void {
  const mapY = ((row + 0.5) / height) * (MAP_ROW_COUNT - 1);
  const mapRow = mapY | 0;
  const columnScale = (MAP_COLUMN_COUNT - 1) / width;
  for (let column = 0; column < width; column++) {
    const map = GAIN_MAPS[(row & 1) * 2 + (column & 1)]!;
    const mapX = (column + 0.5) * columnScale;
    const mapColumn = mapX | 0;
    const top = mapRow * MAP_COLUMN_COUNT + mapColumn;
    const bottom = top + MAP_COLUMN_COUNT;
    const upper = map[top]! + (map[top + 1]! - map[top]!) * (mapX - mapColumn);
    const lower = map[bottom]! + (map[bottom + 1]! - map[bottom]!) * (mapX - mapColumn);
    gains[column] = upper + (lower - upper) * (mapY - mapRow);
  }
}

export function createRowGainWriter(shading: Shading, activeSize: Size): RowGainWriter {
  switch (shading) {
    case 'none':
      return (_row, gains) => void gains.fill(1);
    case 'vignetteRadial':
      return (row, gains) => writeVignetteGains(activeSize, row, gains);
    case 'gainMaps':
      return (row, gains) => writeMapGains(activeSize, row, gains);
  }
}

// Opcode lists are big-endian in every file.
function encodeLongs(values: number[]): Buffer {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

function encodeFloats(values: Float32Array): Buffer {
  return Buffer.from(values.slice().buffer).swap32();
}

function encodeDoubles(values: number[]): Buffer {
  return Buffer.from(Float64Array.from(values).buffer).swap64();
}

export function encodeOpcode(id: number, flags: number, parameters: Buffer): Buffer {
  return Buffer.concat([encodeLongs([id, OPCODE_DNG_VERSION, flags, parameters.length]), parameters]);
}

export function encodeOpcodeList(opcodes: Buffer[]): Buffer {
  return Buffer.concat([encodeLongs([opcodes.length]), ...opcodes]);
}

export function encodeVignetteOpcode(): Buffer {
  return encodeOpcode(OpcodeId.FixVignetteRadial, 0, encodeDoubles([...VIGNETTE_COEFFICIENTS, 0.5, 0.5]));
}

/** Returns one GainMap per position of the 2×2 pattern, as Android's DngCreator writes them. */
export function encodeGainMapOpcodes({ width, height }: Size): Buffer[] {
  return GAIN_MAPS.map((map, position) => {
    const area = [position >> 1, position & 1, height, width];
    const [plane, planeCount, pitch, mapOrigin] = [0, 1, 2, 0];
    const parameters = Buffer.concat([
      encodeLongs([...area, plane, planeCount, pitch, pitch, MAP_ROW_COUNT, MAP_COLUMN_COUNT]),
      encodeDoubles([1 / (MAP_ROW_COUNT - 1), 1 / (MAP_COLUMN_COUNT - 1), mapOrigin, mapOrigin]),
      encodeLongs([planeCount]),
      encodeFloats(map),
    ]);
    return encodeOpcode(OpcodeId.GainMap, OPTIONAL_FLAG, parameters);
  });
}
