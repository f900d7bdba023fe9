import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';

import type { LuminanceMapRef } from '../../components/map/LuminanceMap';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ToolBar } from '../../components/tools/ToolBar';
import { ToolLayout, useToolLayout } from '../../components/tools/ToolLayout';
import type { Histogram } from '../../domain/measurement';
import type { ReadySession } from '../../domain/records/session';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { AnalysisMap } from './AnalysisMap';
import { ToolPanel } from './ToolPanel';
import { TOOLS } from './tools';
import { useWorkspace } from './useWorkspace';
import { WorkspaceDialog } from './WorkspaceDialog';

interface WorkspaceProps {
  session: ReadySession;
  /** Of the whole image, uncalibrated. */
  histogram: Histogram;
}

export function Workspace({ session, histogram }: WorkspaceProps): ReactElement {
  const navigation = useNavigation();
  const toolLayout = useToolLayout();
  const mapRef = useRef<LuminanceMapRef>(null);
  const workspace = useWorkspace(session, {
    revealPoint: (point) => mapRef.current?.revealPoint(point),
    openSheet: toolLayout.openSheet,
  });
  const { tool } = workspace;

  return (
    <Screen>
      <ToolLayout
        state={toolLayout}
        toolBar={<ToolBar options={TOOLS} tool={tool} onSelect={workspace.selectTool} />}
        panel={<ToolPanel workspace={workspace} histogram={histogram} isCompact={toolLayout.isCompact} />}
        panelKey={workspace.isListOpen ? 'list' : tool}
      >
        <ScreenHeader title={session.name}>
          <IconButton
            icon={Share}
            accessibilityLabel="Export"
            onPress={() => navigation.navigate('Export', { sessionIds: [session.id] })}
          />
        </ScreenHeader>
        <AnalysisMap workspace={workspace} mapRef={mapRef} bottomInset={toolLayout.bottomInset} />
      </ToolLayout>
      <WorkspaceDialog workspace={workspace} />
    </Screen>
  );
}
