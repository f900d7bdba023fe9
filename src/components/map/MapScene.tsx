import { useMemo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import {
  FilterMode,
  Group,
  Image,
  ImageShader,
  MipmapMode,
  Rect,
  Shader,
  Skia,
  type SkImage,
} from 'react-native-skia';

import { colors } from '../../ui/tokens';
import { COVERAGE_COLORS } from './coverageStyles';
import { getLuminanceShader } from './luminanceShader';
import { ShapeOutline, type MapOutline } from './ShapeOutline';
import type { MapTexture } from './useMapTextures';
import type { Viewport } from './viewport';

const NEAREST_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };
const LINEAR_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

export interface SceneContent {
  textures: MapTexture[];
  colorTableImage: SkImage;
  isCoverage: boolean;
  /** If set, pixels above this luminance code are highlighted on gray. */
  highlightCode: number | undefined;
  /** The luminance codes of black and of the lightest gray. */
  grayCodes: [number, number];
  /** If true, a tone-mapped texture shows square pixels. */
  isPixelated: boolean;
  outlines: MapOutline[];
}

/** The Skia nodes of the image and its outlines. The map and its loupe each draw them with their own viewport. */
export function MapScene({
  viewport,
  textures,
  colorTableImage,
  isCoverage,
  highlightCode = -1,
  grayCodes: [minGrayCode, maxGrayCode],
  isPixelated,
  outlines,
}: SceneContent & { viewport: DerivedValue<Viewport> }): ReactElement {
  const constantUniforms = useMemo(
    () => ({
      pixelRatio: PixelRatio.get(),
      isCoverage: Number(isCoverage),
      highlightCode,
      highlightColor: Array.from(Skia.Color(colors.accent)),
      grayCodes: [minGrayCode, maxGrayCode],
      uncertainColor: Array.from(Skia.Color(COVERAGE_COLORS.uncertain)),
      tooDarkColor: Array.from(Skia.Color(COVERAGE_COLORS.tooDark)),
      clippedColor: Array.from(Skia.Color(COVERAGE_COLORS.clipped)),
    }),
    [isCoverage, highlightCode, minGrayCode, maxGrayCode],
  );
  const uniforms = useDerivedValue(() => ({ ...constantUniforms, scale: viewport.get().scale }));
  const transform = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  return (
    <Group transform={transform}>
      {textures.map(({ image, layer, rectangle }, index) =>
        layer === 'toneMapped' ? (
          <Image
            key={index}
            image={image}
            rect={rectangle}
            fit="fill"
            sampling={isPixelated ? NEAREST_SAMPLING : LINEAR_SAMPLING}
          />
        ) : (
          <Rect key={index} rect={rectangle} antiAlias={false}>
            <Shader source={getLuminanceShader()} uniforms={uniforms}>
              <ImageShader
                image={image}
                rect={rectangle}
                fit="fill"
                tx="clamp"
                ty="clamp"
                sampling={NEAREST_SAMPLING}
              />
              <ImageShader image={colorTableImage} tx="clamp" ty="clamp" sampling={NEAREST_SAMPLING} />
            </Shader>
          </Rect>
        ),
      )}
      {outlines.map((outline) => (
        <ShapeOutline key={outline.id} outline={outline} viewport={viewport} />
      ))}
    </Group>
  );
}
