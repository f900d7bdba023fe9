import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Point } from '../../domain/geometry';
import type { MapLayout, Viewport } from './viewport';

/** What a `LuminanceMap` gives to its overlays. */
export interface MapContextValue {
  layout: MapLayout;
  viewport: SharedValue<Viewport>;
  /** The image point of the handle that is or was last dragged. */
  dragPoint: SharedValue<Point>;
  isDragging: boolean;
  setIsDragging: (isDragging: boolean) => void;
  /** Treats a position in the map as tapped. */
  handleTap: (position: Point) => void;
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMapContext(): MapContextValue {
  const context = useContext(MapContext);
  if (!context) throw new Error('A map overlay must be a descendant of LuminanceMap');
  return context;
}
