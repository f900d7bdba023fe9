import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Canvas } from 'react-native-skia';

import { createColorTable, type ColorScale } from '../../domain/colorScale';
import { encodeLuminance } from '../../domain/luminanceCode';
import { Loupe } from './Loupe';
import { createColorTableImage } from './luminanceShader';
import { useMapContext } from './MapContext';
import { MapScene, type SceneContent } from './MapScene';
import { useImageDisposal } from './useImageDisposal';

/** The gray image behind coverage and highlights spans the display range, up to this ratio. */
const MAX_GRAY_RATIO = 100_000;

interface MapCanvasProps extends Omit<SceneContent, 'colorTableImage' | 'grayCodes'> {
  colorScale: ColorScale;
  factorK: number;
}

export function MapCanvas({ colorScale, factorK, ...sceneProps }: MapCanvasProps): ReactElement {
  const { viewport, layout, dragPoint, isDragging } = useMapContext();
  const { ramp, scale, min, max } = colorScale;
  const colorTableImage = useMemo(
    () => createColorTableImage(createColorTable({ ramp, scale, min, max }, factorK)),
    [ramp, scale, min, max, factorK],
  );
  useImageDisposal(colorTableImage);

  const content: SceneContent = {
    ...sceneProps,
    colorTableImage,
    grayCodes: [
      encodeLuminance(Math.max(min, max / MAX_GRAY_RATIO) / factorK),
      encodeLuminance(max / factorK),
    ],
  };
  // On the default Display P3 surface, Skia would convert the luminance codes as if they were colors.
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <MapScene {...content} viewport={viewport} />
      {isDragging && (
        <Loupe content={content} viewport={viewport} point={dragPoint} mapWidth={layout.visibleSize.width} />
      )}
    </Canvas>
  );
}
