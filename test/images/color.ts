export type Rgb = readonly [number, number, number];

/** A 3×3 matrix in row-major order. */
export type Matrix = readonly number[];

/** IEC 61966-2-1, D65 white. */
export const SRGB_TO_XYZ: Matrix = [0.4124, 0.3576, 0.1805, 0.2126, 0.7152, 0.0722, 0.0193, 0.1192, 0.9505];

export const XYZ_TO_SRGB: Matrix = [3.2406, -1.5372, -0.4986, -0.9689, 1.8758, 0.0415, 0.0557, -0.204, 1.057];

export const D65_CHROMATICITY = [0.3127, 0.329] as const;

/** XYZ to camera RGB of the iPhone SE's rear camera, as its DNG files report it. */
export const COLOR_MATRIX_D65: Matrix = [
  0.709328, -0.227577, -0.021302, -0.605197, 1.24897, 0.30108, -0.112681, 0.131703, 0.58865,
];
export const COLOR_MATRIX_ILLUMINANT_A: Matrix = [
  1.32691, -0.600378, -0.256436, -0.362275, 1.34027, 0.176897, -0.00813422, 0.100715, 0.740123,
];

export function transformColor(matrix: Matrix, [first, second, third]: Rgb): Rgb {
  const multiplyRow = (start: number): number =>
    matrix[start]! * first + matrix[start + 1]! * second + matrix[start + 2]! * third;
  return [multiplyRow(0), multiplyRow(3), multiplyRow(6)];
}

export function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  const columns = [0, 1, 2].map((column) =>
    transformColor(left, [right[column]!, right[column + 3]!, right[column + 6]!]),
  );
  return [0, 1, 2].flatMap((row) => columns.map((column) => column[row]!));
}

function createCameraMatrix(): Matrix {
  const matrix = multiplyMatrices(COLOR_MATRIX_D65, SRGB_TO_XYZ);
  const [, greenOfWhite] = transformColor(matrix, [1, 1, 1]);
  return matrix.map((element) => element / greenOfWhite);
}

/** Linear sRGB to camera RGB, scaled so that white has a green of 1. */
export const SRGB_TO_CAMERA = createCameraMatrix();

/** Camera RGB of D65 white. */
export const CAMERA_NEUTRAL = transformColor(SRGB_TO_CAMERA, [1, 1, 1]);

/** Returns the CIE Y of a linear sRGB color. */
export function getLuminance([red, green, blue]: Rgb): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The sRGB transfer function, from linear [0, 1] to encoded [0, 1]. */
export function encodeSrgb(linear: number): number {
  return linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
}
