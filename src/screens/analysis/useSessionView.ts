import { useState } from 'react';

import { useRuntime } from '../../components/RuntimeContext';
import {
  getDefaultRange,
  type ColorScale,
  type LuminanceRange,
  type ScaleType,
} from '../../domain/colorScale';
import { adaptRangeToScale, scaleRange } from '../../domain/displayRange';
import { resolveColorScale, type MapSettings } from '../../domain/records/mapSettings';
import type { Region } from '../../domain/records/region';
import type { ReadySession } from '../../domain/records/session';
import type { HdrImage } from '../../services/hdrEngine';
import { useCalibration, useIndexedRecords, useMapSettings } from '../../store/hooks';
import { updateMapSettings } from '../../store/queries';
import { getHdrImage } from '../../workflows/storagePaths';

/** A session with the records that decide how it is displayed. Ranges are in displayed units. */
export interface SessionView {
  session: ReadySession;
  image: HdrImage;
  settings: MapSettings;
  factorK: number;
  isCalibrated: boolean;
  regions: Region[];
  reference: Region | undefined;
  /** Includes the range of a drag in progress. */
  colorScale: ColorScale;
  updateSettings: (changes: Partial<MapSettings>) => void;
  previewRange: (range: LuminanceRange) => void;
  /** Null selects the 1st to 99th percentile. */
  saveRange: (range: LuminanceRange | null) => void;
  setScale: (scale: ScaleType) => void;
}

export function useSessionView(session: ReadySession): SessionView {
  const { store } = useRuntime();
  const settings = useMapSettings(session.id);
  const calibration = useCalibration(session);
  const regions = useIndexedRecords('regionsBySession', session.id);
  const [draggedRange, setDraggedRange] = useState<LuminanceRange | null>(null);
  const factorK = calibration?.factorK ?? 1;

  function updateSettings(changes: Partial<MapSettings>): void {
    updateMapSettings(store, session.id, changes);
  }

  function saveRange(range: LuminanceRange | null): void {
    updateSettings({ range: range && scaleRange(range, 1 / factorK) });
    setDraggedRange(null);
  }

  function setScale(scale: ScaleType): void {
    const fallbackMin = getDefaultRange(session.summary).min;
    updateSettings({ scale, range: settings.range && adaptRangeToScale(settings.range, scale, fallbackMin) });
  }

  return {
    session,
    image: getHdrImage(session),
    settings,
    factorK,
    isCalibrated: calibration !== undefined,
    regions,
    reference: regions.find(({ id }) => id === settings.referenceRegionId),
    colorScale: { ...resolveColorScale(settings, session.summary, factorK), ...draggedRange },
    updateSettings,
    previewRange: setDraggedRange,
    saveRange,
    setScale,
  };
}
