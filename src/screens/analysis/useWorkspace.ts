import { useState } from 'react';

import { useRegionEditor, type RegionEditor } from '../../components/regions/useRegionEditor';
import type { RangeLimit } from '../../domain/displayRange';
import type { Point } from '../../domain/geometry';
import type { Region } from '../../domain/records/region';
import type { ReadySession } from '../../domain/records/session';
import { useGlare, type Glare } from './glare/useGlare';
import { isShapeTool, type Tool } from './tools';
import { useSessionView, type SessionView } from './useSessionView';

export type OpenDialog =
  | { type: 'range'; limit: RangeLimit }
  | { type: 'rename'; region: Region }
  | { type: 'threshold' }
  | { type: 'illuminance' };

/** The state that the map, the panel and the dialogs share. It outlives a rotation, which replaces the panel. */
export interface WorkspaceState {
  view: SessionView;
  editor: RegionEditor;
  glare: Glare;
  tool: Tool;
  isListOpen: boolean;
  dialog: OpenDialog | null;
  /** `tapCount` tells two taps on one pixel apart. */
  readout: { pixel: Point; tapCount: number } | null;
  selectedSourceIndex: number | null;
  selectTool: (tool: Tool) => void;
  selectRegion: (region: Region) => void;
  selectSource: (index: number, center: Point) => void;
  tapPixel: (pixel: Point) => void;
  showMaximum: () => void;
  setIsListOpen: (isListOpen: boolean) => void;
  setDialog: (dialog: OpenDialog | null) => void;
}

interface WorkspaceControls {
  /** Pans the map to an image point. */
  revealPoint: (point: Point) => void;
  /** Moves the sheet to the height that shows both the panel and the map. */
  openSheet: () => void;
}

export function useWorkspace(
  session: ReadySession,
  { revealPoint, openSheet }: WorkspaceControls,
): WorkspaceState {
  const [tool, setTool] = useState<Tool>('scale');
  const [isListOpen, setIsListOpen] = useState(false);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [readout, setReadout] = useState<WorkspaceState['readout']>(null);
  const [source, setSource] = useState<{ index: number; thresholdCdm2: number } | null>(null);
  const view = useSessionView(session);
  const editor = useRegionEditor(
    { ownerId: session.id, image: view.image, regions: view.regions },
    isShapeTool(tool) ? tool : 'point',
  );
  const glare = useGlare(view, tool === 'glare');

  function showTool(nextTool: Tool): void {
    setTool(nextTool);
    setIsListOpen(false);
    setReadout(null);
    openSheet();
  }

  function selectTool(nextTool: Tool): void {
    showTool(nextTool);
    // Tapping the current tool to reopen the sheet keeps a drawing in progress.
    if (nextTool !== tool || editor.draft.shape === null) editor.selectRegion(null);
  }

  function selectRegion(region: Region): void {
    showTool(region.type);
    editor.selectRegion(region.id);
    revealPoint(region.points[0]!);
  }

  function selectSource(index: number, center: Point): void {
    setSource({ index, thresholdCdm2: glare.threshold.cdm2 });
    openSheet();
    revealPoint(center);
  }

  function tapPixel(pixel: Point): void {
    if (isShapeTool(tool)) {
      setIsListOpen(false);
      editor.draft.addVertex(pixel);
    } else {
      setReadout((previous) => ({ pixel, tapCount: (previous?.tapCount ?? 0) + 1 }));
    }
  }

  function showMaximum(): void {
    tapPixel(session.summary.maxPosition);
    openSheet();
    revealPoint(session.summary.maxPosition);
  }

  return {
    view,
    editor,
    glare,
    tool,
    isListOpen,
    dialog,
    readout,
    selectedSourceIndex: source?.thresholdCdm2 === glare.threshold.cdm2 ? source.index : null,
    selectTool,
    selectRegion,
    selectSource,
    tapPixel,
    showMaximum,
    setIsListOpen,
    setDialog,
  };
}
