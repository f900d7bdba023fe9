import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { RenameRegionDialog } from '../../components/regions/RenameRegionDialog';
import { RangeDialog } from '../../components/scale/RangeDialog';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SCALE_TOOL, SHAPE_TOOLS, ToolBar, type ToolOption } from '../../components/tools/ToolBar';
import { ToolLayout, useToolLayout, type ToolLayoutState } from '../../components/tools/ToolLayout';
import { OPEN_INDEX } from '../../components/tools/ToolSheet';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ChartPanel } from './ChartPanel';
import { SeriesExportDialog } from './SeriesExportDialog';
import { SeriesMap } from './SeriesMap';
import { SeriesRegionPanel } from './SeriesRegionPanel';
import { SeriesScalePanel } from './SeriesScalePanel';
import { SeriesTitle } from './SeriesTitle';
import type { Series } from './useSeries';
import { useSeriesWorkspace, type SeriesTool, type SeriesWorkspaceState } from './useSeriesWorkspace';

const TOOLS: ToolOption<SeriesTool>[] = [
  { value: 'chart', label: 'Chart', icon: ChartLine },
  SCALE_TOOL,
  ...SHAPE_TOOLS,
];

/** `series` must have a ready shot. */
export function SeriesWorkspace({ series }: { series: Series }): ReactElement {
  const toolLayout = useToolLayout();
  const workspace = useSeriesWorkspace(series, toolLayout.openSheet);
  const { tool } = workspace;

  function openExport(): void {
    workspace.playback.pause();
    workspace.setDialog({ type: 'export' });
  }

  return (
    <Screen>
      <ToolLayout
        state={toolLayout}
        toolBar={<ToolBar options={TOOLS} tool={tool} onSelect={workspace.selectTool} />}
        panel={<ToolPanel workspace={workspace} toolLayout={toolLayout} />}
        panelKey={tool}
      >
        <ScreenHeader title={<SeriesTitle timeLapse={series.timeLapse} shot={workspace.playback.shot} />}>
          <IconButton icon={Share} accessibilityLabel="Export series" onPress={openExport} />
        </ScreenHeader>
        <SeriesMap workspace={workspace} bottomInset={toolLayout.bottomInset} />
      </ToolLayout>
      <WorkspaceDialog workspace={workspace} />
    </Screen>
  );
}

function ToolPanel({
  workspace,
  toolLayout,
}: {
  workspace: SeriesWorkspaceState;
  toolLayout: ToolLayoutState;
}): ReactElement {
  const { tool } = workspace;
  const { isCompact } = toolLayout;
  if (tool === 'chart') return <ChartPanel workspace={workspace} chartHeight={getChartHeight(toolLayout)} />;
  if (tool === 'scale') return <SeriesScalePanel workspace={workspace} isCompact={isCompact} />;
  return <SeriesRegionPanel workspace={workspace} shapeType={tool} isCompact={isCompact} />;
}

/** The chart takes the height that the playback controls and one row of regions leave. */
function getChartHeight({ isLandscape, isCompact, sheet }: ToolLayoutState): number {
  if (isLandscape) return 140;
  if (sheet.index > OPEN_INDEX) return isCompact ? 170 : 220;
  return isCompact ? 80 : 112;
}

function WorkspaceDialog({ workspace }: { workspace: SeriesWorkspaceState }): ReactElement | null {
  const { series, scale, dialog, setDialog } = workspace;
  const closeDialog = (): void => setDialog(null);

  switch (dialog?.type) {
    case 'range':
      return <RangeDialog view={scale} focusedLimit={dialog.limit} onClose={closeDialog} />;
    case 'export':
      return <SeriesExportDialog series={series} colorScale={scale.colorScale} onClose={closeDialog} />;
    case 'rename':
      return <RenameRegionDialog region={dialog.region} onClose={closeDialog} />;
    default:
      return null;
  }
}
