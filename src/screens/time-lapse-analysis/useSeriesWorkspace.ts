import { useState } from 'react';

import { useRegionEditor, type RegionEditor } from '../../components/regions/useRegionEditor';
import { useScaleControls, type ScaleControls } from '../../components/scale/useScaleControls';
import type { RangeLimit } from '../../domain/displayRange';
import type { Point, ShapeType } from '../../domain/geometry';
import type { Region } from '../../domain/records/region';
import { isRegionApplicable } from '../../domain/series/shotRegions';
import { getHdrImage } from '../../workflows/storagePaths';
import { usePlayback, type Playback } from './usePlayback';
import type { Series } from './useSeries';

export type SeriesTool = 'chart' | 'scale' | ShapeType;

export type SeriesDialog =
  { type: 'range'; limit: RangeLimit } | { type: 'rename'; region: Region } | { type: 'export' };

export interface SeriesWorkspaceState {
  series: Series;
  playback: Playback;
  /** The one scale of all shots, in displayed units. */
  scale: ScaleControls;
  editor: RegionEditor;
  tool: SeriesTool;
  dialog: SeriesDialog | null;
  selectTool: (tool: SeriesTool) => void;
  selectRegion: (regionId: string) => void;
  tapPixel: (pixel: Point) => void;
  setDialog: (dialog: SeriesDialog | null) => void;
}

function isShapeTool(tool: SeriesTool): tool is ShapeType {
  return tool !== 'chart' && tool !== 'scale';
}

export function useSeriesWorkspace(series: Series, openSheet: () => void): SeriesWorkspaceState {
  const { timeLapse, regions, readyShots } = series;
  const [tool, setTool] = useState<SeriesTool>('chart');
  const [dialog, setDialog] = useState<SeriesDialog | null>(null);
  const playback = usePlayback(series);
  // The percentiles include each shot's own k, so no further factor applies.
  const scale = useScaleControls(timeLapse.id, series.percentiles, 1);

  const { session } = playback.requestedShot;
  const editor = useRegionEditor(
    {
      ownerId: timeLapse.id,
      image: getHdrImage(session),
      imageSize: { width: session.width, height: session.height },
      regions,
    },
    isShapeTool(tool) ? tool : 'point',
  );

  function selectTool(nextTool: SeriesTool): void {
    // Only the chart can show a shot that has no image.
    if (nextTool !== 'chart') playback.seekToIndex(playback.readyShot.index);
    // Tapping the current tool to reopen the sheet keeps a drawing in progress.
    if (nextTool !== tool || editor.draft.shape === null) editor.selectRegion(null);
    setTool(nextTool);
    openSheet();
  }

  function selectRegion(regionId: string): void {
    const region = regions.find(({ id }) => id === regionId);
    if (!region) return;
    selectTool(region.type);
    editor.selectRegion(region.id);
    if (!isRegionApplicable(region, playback.readyShot.session)) {
      const matchingShot = readyShots.find((shot) => isRegionApplicable(region, shot.session));
      if (matchingShot) playback.seekToIndex(matchingShot.index);
    }
  }

  return {
    series,
    playback,
    scale,
    editor,
    tool,
    dialog,
    selectTool,
    selectRegion,
    tapPixel: (pixel) => isShapeTool(tool) && editor.draft.addVertex(pixel),
    setDialog,
  };
}
