import { useState } from 'react';

import {
  getDefaultRange,
  type ColorScale,
  type LuminanceRange,
  type ScaleType,
} from '../../domain/colorScale';
import { adaptRangeToScale, scaleRange } from '../../domain/displayRange';
import type { ImageSummary } from '../../domain/measurement';
import { resolveColorScale, type MapSettings } from '../../domain/records/mapSettings';
import { useMapSettings } from '../../store/hooks';
import { updateMapSettings } from '../../store/queries';
import { useRuntime } from '../RuntimeContext';

/** Ranges are in displayed units. */
export interface ScaleControls {
  settings: MapSettings;
  /** Includes the range of a drag in progress. */
  colorScale: ColorScale;
  updateSettings: (changes: Partial<MapSettings>) => void;
  previewRange: (range: LuminanceRange) => void;
  /** Null selects the 1st to 99th percentile. */
  saveRange: (range: LuminanceRange | null) => void;
  setScale: (scale: ScaleType) => void;
}

/** The map settings of a session or time-lapse. `factorK` converts `percentiles` and the stored range for display. */
export function useScaleControls(
  id: string,
  percentiles: Pick<ImageSummary, 'percentile1' | 'percentile99'>,
  factorK: number,
): ScaleControls {
  const { store } = useRuntime();
  const settings = useMapSettings(id);
  const [draggedRange, setDraggedRange] = useState<LuminanceRange | null>(null);

  function updateSettings(changes: Partial<MapSettings>): void {
    updateMapSettings(store, id, changes);
  }

  function saveRange(range: LuminanceRange | null): void {
    updateSettings({ range: range && scaleRange(range, 1 / factorK) });
    setDraggedRange(null);
  }

  function setScale(scale: ScaleType): void {
    const fallbackMin = getDefaultRange(percentiles).min;
    updateSettings({ scale, range: settings.range && adaptRangeToScale(settings.range, scale, fallbackMin) });
  }

  return {
    settings,
    colorScale: { ...resolveColorScale(settings, percentiles, factorK), ...draggedRange },
    updateSettings,
    previewRange: setDraggedRange,
    saveRange,
    setScale,
  };
}
