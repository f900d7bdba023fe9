import { join } from 'node:path';

import type { Lens } from '../../src/domain/lens';
import { getLuminance } from '../images/color';
import { convertRadianceToScene, readRadiance } from '../images/radiance';
import type { FloatImage } from '../images/scene';
import type { CameraSettings } from './cameraSettings';

type LightLevel = CameraSettings['lightLevel'];

const SCENE_FILE_NAMES: Record<Lens, string> = {
  ultraWide: 'office-ultra-wide.hdr',
  wide: 'office-wide.hdr',
  tele: 'office-tele.hdr',
};

/** The files span about 4 to 8,000 cd/m²; `dim` spans 0.1 to 200, and `sunlit` 0.001 to 390,000. */
const GAINS_BY_LIGHT_LEVEL: Record<LightLevel, (luminance: number) => number> = {
  ordinary: () => 1,
  dim: () => 1 / 40,
  sunlit: (luminance) => (luminance / 700) ** 1.6,
};

const sceneCache = new Map<string, FloatImage>();

/** Averages square blocks, so that a small frame does not alias. `width` must divide the image's width. */
function reduceImage(image: FloatImage, width: number): FloatImage {
  const factor = image.width / width;
  const height = image.height / factor;
  const pixels = new Float32Array(width * height * 3);
  for (let row = 0; row < image.height; row++) {
    for (let column = 0; column < image.width; column++) {
      const source = (row * image.width + column) * 3;
      const target = (Math.floor(row / factor) * width + Math.floor(column / factor)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        pixels[target + channel]! += image.pixels[source + channel]! / (factor * factor);
      }
    }
  }
  return { width, height, pixels };
}

function applyLightLevel({ pixels }: FloatImage, lightLevel: LightLevel): void {
  const getGain = GAINS_BY_LIGHT_LEVEL[lightLevel];
  for (let index = 0; index < pixels.length; index += 3) {
    const gain = getGain(getLuminance([pixels[index]!, pixels[index + 1]!, pixels[index + 2]!]));
    for (let channel = 0; channel < 3; channel++) {
      pixels[index + channel]! *= gain;
    }
  }
}

/** Returns the upright scene of a lens in linear sRGB cd/m², at most `maxWidth` pixels wide. */
export function loadScene(lens: Lens, lightLevel: LightLevel, maxWidth = Infinity): FloatImage {
  const key = `${lens} ${lightLevel} ${maxWidth}`;
  let scene = sceneCache.get(key);
  if (!scene) {
    const image = readRadiance(join(__dirname, '../fixtures/scenes', SCENE_FILE_NAMES[lens]));
    scene = convertRadianceToScene(maxWidth < image.width ? reduceImage(image, maxWidth) : image);
    applyLightLevel(scene, lightLevel);
    sceneCache.set(key, scene);
  }
  return scene;
}
