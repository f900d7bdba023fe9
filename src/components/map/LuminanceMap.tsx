import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { ColorScale } from '../../domain/colorScale';
import type { Point, Size } from '../../domain/geometry';
import { encodeLuminance } from '../../domain/luminanceCode';
import type { MapMode } from '../../domain/records/mapSettings';
import type { StoragePath } from '../../services/fileSystem';
import { LoadingView } from '../../ui/LoadingView';
import { spacing } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useStableCallback } from '../../ui/useStableCallback';
import { ImageFrame } from './ImageFrame';
import { MapCanvas } from './MapCanvas';
import { MapContext } from './MapContext';
import { MapFailure } from './MapFailure';
import type { MapSource } from './mapSource';
import type { MapOutline } from './ShapeOutline';
import { useDoubleTap } from './useDoubleTap';
import { useMapTextures } from './useMapTextures';
import { useViewport } from './useViewport';
import { clampPixel, revealPoint, toggleZoom, toImagePixel, zoomViewport } from './viewport';

/** From this many points per pixel, the original image shows square pixels. */
const MIN_PIXELATED_SCALE = 2;

export interface LuminanceMapRef {
  /** Pans to an image point if it is out of view. */
  revealPoint: (point: Point) => void;
}

interface LuminanceMapProps {
  /** See `getSessionMapSource`. */
  source: MapSource;
  mode: MapMode;
  /** In displayed units. Changing it never calls the engine. */
  colorScale: ColorScale;
  /** The factor from the source's uncalibrated luminance to displayed units. */
  factorK: number;
  /** In displayed units. If set, it overrides `mode`: brighter pixels are highlighted on a gray image. */
  highlightThresholdCdm2?: number;
  /** The height that a sheet covers. Zooming out and panning bring the whole image above it. */
  bottomInset?: number;
  /** Starts at the map's full width where that hides little of the image. Otherwise the whole image is shown. */
  shouldFill?: boolean;
  outlines?: MapOutline[];
  /** Receives the tapped pixel. Not called for a tap beside the image. */
  onTap?: (pixel: Point) => void;
  /** Calls `onTap` without waiting to rule out a double tap. For taps that create nothing. */
  isTapImmediate?: boolean;
  /** Called with `source.luminancePath` before the first paint of its overview, or when that fails to load. */
  onTextureSettled?: (path: StoragePath) => void;
  /** Offered instead of Retry when a file of the source is missing or damaged. */
  onRepair?: () => void;
  /** Overlays in image coordinates: `MapAnchor`, `MapHandle`, `ShapeHandles` and `ShapeLabel`. */
  children?: ReactNode;
  ref?: Ref<LuminanceMapRef>;
}

/** An image that fills its parent and zooms by pinch and double tap. It shows its own loading and failure states. */
export function LuminanceMap(props: LuminanceMapProps): ReactElement {
  const [mapSize, handleLayout] = useLayoutSize();
  return (
    <View testID="map" style={styles.map} onLayout={handleLayout}>
      {mapSize.height > 0 && <MeasuredMap {...props} mapSize={mapSize} />}
    </View>
  );
}

function MeasuredMap({
  source,
  mode,
  colorScale,
  factorK,
  highlightThresholdCdm2,
  bottomInset = 0,
  shouldFill = false,
  outlines = [],
  onTap,
  isTapImmediate = false,
  onTextureSettled,
  onRepair,
  children,
  ref,
  mapSize,
}: LuminanceMapProps & { mapSize: Size }): ReactElement {
  const { width, height } = source.size;
  const layout = useMemo(
    () => ({
      imageSize: { width, height },
      visibleSize: { width: mapSize.width, height: Math.max(mapSize.height - bottomInset, 1) },
    }),
    [width, height, mapSize.width, mapSize.height, bottomInset],
  );
  const center = { x: layout.visibleSize.width / 2, y: layout.visibleSize.height / 2 };

  const handleTap = useDoubleTap({
    isImmediate: isTapImmediate,
    onSingleTap: reportTap,
    onDoubleTap: zoomAt,
  });
  const { viewport, settledViewport, gesture, animateViewport } = useViewport(layout, shouldFill, handleTap);
  const highlightCode =
    highlightThresholdCdm2 === undefined ? undefined : encodeLuminance(highlightThresholdCdm2 / factorK);
  const isToneMapped = mode === 'original' && highlightCode === undefined;
  const { textures, isSettled, error, retry } = useMapTextures(
    source,
    isToneMapped,
    settledViewport,
    mapSize,
  );

  const reportTextureSettled = useStableCallback((path: StoragePath) => onTextureSettled?.(path));
  useLayoutEffect(() => {
    if (isSettled) reportTextureSettled(source.luminancePath);
  }, [isSettled, source.luminancePath, reportTextureSettled]);

  const dragPoint = useSharedValue({ x: 0, y: 0 });
  const [isDragging, setIsDragging] = useState(false);
  const context = useMemo(
    () => ({ layout, viewport, dragPoint, isDragging, setIsDragging, handleTap }),
    [layout, viewport, dragPoint, isDragging, handleTap],
  );

  function reportTap(position: Point): void {
    const pixel = toImagePixel(viewport.get(), position);
    const { x, y } = clampPixel(pixel, layout.imageSize);
    if (x === pixel.x && y === pixel.y) onTap?.(pixel);
  }

  function zoomAt(position: Point): void {
    animateViewport(toggleZoom(viewport.get(), position, layout));
  }

  useImperativeHandle(ref, () => ({
    revealPoint: (point) => animateViewport(revealPoint(settledViewport, point, layout)),
  }));

  return (
    <MapContext value={context}>
      <MapCanvas
        textures={textures}
        colorScale={colorScale}
        factorK={factorK}
        isCoverage={mode === 'coverage'}
        highlightCode={highlightCode}
        isPixelated={settledViewport.scale >= MIN_PIXELATED_SCALE}
        outlines={outlines}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={mapSize} />
      </GestureDetector>
      {textures.length > 0 && (
        <>
          <ImageFrame
            mode={mode}
            onActivate={() => reportTap(center)}
            onZoom={(factor) => animateViewport(zoomViewport(settledViewport, center, factor, layout))}
          />
          {children}
        </>
      )}
      <View style={[styles.status, { bottom: bottomInset }]}>
        {error ? (
          <MapFailure error={error} onRetry={retry} onRepair={onRepair} />
        ) : (
          textures.length === 0 && <LoadingView message="Loading the image…" />
        )}
      </View>
    </MapContext>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  status: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
