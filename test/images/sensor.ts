/** Simulates a Bayer sensor: color matrix, lens shading, exposure, noise, quantization and clipping. */
import { SRGB_TO_CAMERA } from './color';
import { getSignalPerCdm2, resolveDngOptions, type DngOptions, type DngSettings } from './frameOptions';
import { createNormalSource } from './noise';
import { createPixelMapping, createSceneSampler, getStoredSize, type Scene, type Size } from './scene';
import { createRowGainWriter } from './shading';

/** Stored sample values in sensor orientation, masked border included. */
export interface Mosaic extends Size {
  samples: Uint16Array;
}

const NO_BORDER = { top: 0, left: 0, bottom: 0, right: 0 };

/** Returns the CFAPattern codes: 0 red, 1 green, 2 blue. */
export function getCfaColors({ cfaPattern }: DngSettings): number[] {
  return [...cfaPattern].map((letter) => 'RGB'.indexOf(letter));
}

export function getActiveSize(settings: DngSettings): Size {
  const { width, height } = getStoredSize(settings, settings.orientation);
  return { width: width + 2 * settings.cropMargin, height: height + 2 * settings.cropMargin };
}

/** Replaces each linear value by the index of the nearest table entry. */
function invertLinearization(samples: Uint16Array, table: number[]): Uint16Array {
  let index = 0;
  const inverse = Uint16Array.from({ length: 1 << 16 }, (_, value) => {
    while (index + 1 < table.length && table[index + 1]! - value <= value - table[index]!) {
      index++;
    }
    return index;
  });
  return samples.map((value) => inverse[value]!);
}

export function exposeMosaic(scene: Scene, options: DngOptions = {}): Mosaic {
  const { min, max, sqrt } = Math;
  const settings = resolveDngOptions(options);
  const { blackLevels, whiteLevel, linearizationTable } = settings;
  const { shot, read } = settings.noise;
  const saturationLevel = settings.saturationLevel ?? whiteLevel;
  const border = settings.maskedBorder ?? NO_BORDER;
  const active = getActiveSize(settings);
  const width = border.left + active.width + border.right;
  const height = border.top + active.height + border.bottom;
  const samples = new Uint16Array(width * height).fill(blackLevels[0]!);

  const sampleScene = createSceneSampler(scene, settings);
  const mapping = createPixelMapping(settings, settings.orientation, settings, settings.cropMargin);
  const writeRowGains = createRowGainWriter(settings.shading, active);
  const getNormalDeviate = createNormalSource(settings.seed);
  const signalPerCdm2 = getSignalPerCdm2(settings);
  const weightsByPosition = getCfaColors(settings).map((color) =>
    Float64Array.from(SRGB_TO_CAMERA.slice(color * 3, color * 3 + 3), (weight) => weight * signalPerCdm2),
  );
  const gains = new Float32Array(active.width);

  function exposeRow(row: number): void {
    const [stepX, stepY] = mapping.columnStep;
    const startX = mapping.origin[0] + row * mapping.rowStep[0];
    const startY = mapping.origin[1] + row * mapping.rowStep[1];
    const rowStart = (border.top + row) * width + border.left;
    writeRowGains(row, gains);
    for (let parity = 0; parity < 2; parity++) {
      const position = (row & 1) * 2 + parity;
      const weights = weightsByPosition[position]!;
      const black = blackLevels[position % blackLevels.length]!;
      for (let column = parity; column < gains.length; column += 2) {
        const exposure = sampleScene(startX + column * stepX, startY + column * stepY, weights);
        const signal = max(exposure, 0) / gains[column]!;
        const noisySignal = signal + sqrt(shot * signal + read) * getNormalDeviate(rowStart + column);
        const value = black + noisySignal * (whiteLevel - black);
        samples[rowStart + column] = min(max(value, 0), saturationLevel) + 0.5;
      }
    }
  }

  for (let row = 0; row < active.height; row++) {
    exposeRow(row);
  }
  return {
    width,
    height,
    samples: linearizationTable ? invertLinearization(samples, linearizationTable) : samples,
  };
}
