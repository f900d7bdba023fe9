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

/** The coverage mode's gray scale spans this ratio below the display maximum. */
const GRAY_CONTRAST_RATIO = 1000;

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
    grayCodes: [encodeLuminance(max / factorK / GRAY_CONTRAST_RATIO), encodeLuminance(max / factorK)],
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
