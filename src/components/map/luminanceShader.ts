import { AlphaType, ColorType, Skia, type SkImage, type SkRuntimeEffect } from 'react-native-skia';

import { LUMINANCE_CODE_COUNT, type ColorTable } from '../../domain/luminanceCode';
import { PATTERN_SIZE } from './coverageStyles';

const TABLE_SIDE = 256;

/**
 * Positions are in image pixels. The coverage indices are those of `COVERAGE_CLASSES`. A negative
 * `highlightCode` turns the highlight off.
 */
const SHADER_SOURCE = `
uniform shader luminance;
uniform shader colorTable;
uniform float scale;
uniform float pixelRatio;
uniform float isCoverage;
uniform float highlightCode;
uniform float4 highlightColor;
uniform float2 grayCodes;
uniform float4 uncertainColor;
uniform float4 tooDarkColor;
uniform float4 clippedColor;

float3 getCoverageColor(float coverage, float3 gray, float2 position) {
  float2 cell = fract(position * scale / ${PATTERN_SIZE}.0);
  if (coverage > 2.5) return clippedColor.rgb * (fract(cell.x + cell.y) < 0.6 ? 1.0 : 0.45);
  if (coverage > 1.5) return tooDarkColor.rgb * (distance(cell, float2(0.5)) < 0.3 ? 1.0 : 0.4);
  if (coverage > 0.5) return mix(gray * 0.6, uncertainColor.rgb, cell.y < 0.35 ? 1.0 : 0.3);
  return gray;
}

float3 getColor(float2 position) {
  float3 bytes = floor(float3(luminance.eval(position).rgb) * 255.0 + 0.5);
  float code = bytes.r * 256.0 + bytes.g;
  float level = saturate((code - grayCodes.x) / max(grayCodes.y - grayCodes.x, 1.0));
  float3 gray = float3(0.08 + 0.68 * level * level);
  if (highlightCode >= 0.0) return code > highlightCode ? highlightColor.rgb : gray * 0.85;
  if (isCoverage > 0.5) return getCoverageColor(bytes.b, gray, position);
  return colorTable.eval(bytes.gr + 0.5).rgb;
}

// Codes cannot be interpolated, so a strongly reduced image averages four colors per screen pixel against aliasing.
half4 main(float2 position) {
  if (scale * pixelRatio > 0.5) return half4(half3(getColor(position)), 1.0);
  float offset = 0.25 / (scale * pixelRatio);
  float3 sum = getColor(position + float2(-offset, -offset)) + getColor(position + float2(offset, -offset)) +
      getColor(position + float2(-offset, offset)) + getColor(position + float2(offset, offset));
  return half4(half3(sum / 4.0), 1.0);
}`;

let shader: SkRuntimeEffect | null = null;

/** Returns the shader that colors a luminance texture, compiling it on first use. */
export function getLuminanceShader(): SkRuntimeEffect {
  shader ??= Skia.RuntimeEffect.Make(SHADER_SOURCE);
  if (!shader) throw new Error('The luminance shader does not compile');
  return shader;
}

/** Expands a color table to an image whose row is a code's high byte and whose column is its low byte. */
export function createColorTableImage({ colors, startCodes }: ColorTable): SkImage {
  const pixels = new Uint32Array(LUMINANCE_CODE_COUNT);
  colors.forEach((color, index) => {
    // Little-endian RGBA is 0xAABBGGRR.
    const pixel = 0xff000000 | ((color & 0xff) << 16) | (color & 0xff00) | (color >> 16);
    pixels.fill(pixel, startCodes[index], startCodes[index + 1]);
  });
  const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const image = Skia.Image.MakeImage(
    { width: TABLE_SIDE, height: TABLE_SIDE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    data,
    TABLE_SIDE * pixels.BYTES_PER_ELEMENT,
  );
  data.dispose();
  if (!image) throw new Error('Skia could not allocate the color table image');
  return image;
}
