import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import List from 'lucide-react-native/icons/list';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';

import { EditorNotices } from '../../components/regions/EditorNotices';
import { useLocale } from '../../components/RuntimeContext';
import { ScalePanel } from '../../components/scale/ScalePanel';
import { PanelLink } from '../../components/tools/PanelLink';
import { formatLuminance } from '../../domain/formatNumber';
import type { Histogram } from '../../domain/measurement';
import type { Region } from '../../domain/records/region';
import { CoveragePanel } from './CoveragePanel';
import { GlarePanel } from './glare/GlarePanel';
import { RegionList } from './regions/RegionList';
import { RegionPanel } from './regions/RegionPanel';
import type { WorkspaceState } from './useWorkspace';

interface ToolPanelProps {
  workspace: WorkspaceState;
  /** Of the whole image, uncalibrated. */
  histogram: Histogram;
  /** Shortens the charts on a small phone. */
  isCompact: boolean;
}

/** The content below the tool bar. */
export function ToolPanel({ workspace, histogram, isCompact }: ToolPanelProps): ReactElement {
  const locale = useLocale();
  const navigation = useNavigation();
  const { view, editor, tool, setDialog, setIsListOpen } = workspace;
  const { id: sessionId, summary } = view.session;
  const renameRegion = (region: Region): void => setDialog({ type: 'rename', region });
  const listLink = (
    <PanelLink
      icon={List}
      label="Saved regions"
      value={String(view.regions.length)}
      onPress={() => setIsListOpen(true)}
    />
  );

  if (workspace.isListOpen) {
    return (
      <>
        <EditorNotices editor={editor} />
        <RegionList
          view={view}
          onSelect={workspace.selectRegion}
          onRename={renameRegion}
          onDelete={editor.removeRegion}
          onClose={() => setIsListOpen(false)}
        />
      </>
    );
  }

  if (tool === 'glare') {
    return (
      <GlarePanel
        view={view}
        glare={workspace.glare}
        onEditThreshold={() => setDialog({ type: 'threshold' })}
        onEditIlluminance={() => setDialog({ type: 'illuminance' })}
        onSelectSource={workspace.selectSource}
      />
    );
  }

  if (tool === 'scale') {
    return (
      <>
        {view.settings.mode === 'coverage' ? (
          <CoveragePanel view={view} />
        ) : (
          <ScalePanel
            view={view}
            histogram={histogram}
            isCompact={isCompact}
            onEditRange={(limit) => setDialog({ type: 'range', limit })}
          />
        )}
        {listLink}
        <PanelLink
          icon={Sparkle}
          label="Brightest pixel"
          value={`${formatLuminance(summary.max * view.factorK, locale, summary.clippedFraction > 0)} cd/m²`}
          onPress={workspace.showMaximum}
        />
        <PanelLink
          icon={BadgeCheck}
          label="Calibration"
          value={view.isCalibrated ? 'Applied' : 'None'}
          onPress={() => navigation.navigate('Calibration', { sessionId })}
        />
      </>
    );
  }

  return (
    <>
      <EditorNotices editor={editor} />
      <RegionPanel
        view={view}
        editor={editor}
        shapeType={tool}
        isCompact={isCompact}
        onRename={renameRegion}
      />
      {listLink}
    </>
  );
}
