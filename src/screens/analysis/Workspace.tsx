import type BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LuminanceMapRef } from '../../components/map/LuminanceMap';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ToolBar } from '../../components/tools/ToolBar';
import { getSheetHeights, OPEN_INDEX, SidePanel, ToolSheet } from '../../components/tools/ToolSheet';
import type { Histogram } from '../../domain/measurement';
import type { ReadySession } from '../../domain/records/session';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { layout } from '../../ui/Stack';
import { useIsLandscape } from '../../ui/useIsLandscape';
import { AnalysisMap } from './AnalysisMap';
import { ToolPanel } from './ToolPanel';
import { TOOLS } from './tools';
import { useWorkspace } from './useWorkspace';
import { WorkspaceDialog } from './WorkspaceDialog';

const MAX_COMPACT_WINDOW_HEIGHT = 700;

interface WorkspaceProps {
  session: ReadySession;
  /** Of the whole image, uncalibrated. */
  histogram: Histogram;
}

/** The map with its tools: in a sheet in portrait, and in a side panel in landscape. */
export function Workspace({ session, histogram }: WorkspaceProps): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const mapRef = useRef<LuminanceMapRef>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const [sheetIndex, setSheetIndex] = useState(OPEN_INDEX);
  const workspace = useWorkspace(session, {
    revealPoint: (point) => mapRef.current?.revealPoint(point),
    openSheet: () => sheetRef.current?.snapToIndex(OPEN_INDEX),
  });
  const { tool } = workspace;

  const sheetHeights = useMemo(() => getSheetHeights(height - top, bottom), [height, top, bottom]);
  const panelProps = {
    toolBar: <ToolBar options={TOOLS} tool={tool} onSelect={workspace.selectTool} />,
    contentKey: workspace.isListOpen ? 'list' : tool,
    children: (
      <ToolPanel
        workspace={workspace}
        histogram={histogram}
        isCompact={!isLandscape && height <= MAX_COMPACT_WINDOW_HEIGHT}
      />
    ),
  };

  return (
    <Screen>
      <View style={styles.workspace}>
        <View style={layout.fill}>
          <ScreenHeader title={session.name}>
            <IconButton
              icon={Share}
              accessibilityLabel="Export"
              onPress={() => navigation.navigate('Export', { sessionIds: [session.id] })}
            />
          </ScreenHeader>
          <AnalysisMap
            workspace={workspace}
            mapRef={mapRef}
            bottomInset={isLandscape ? 0 : sheetHeights[Math.min(sheetIndex, OPEN_INDEX)]!}
          />
        </View>
        {isLandscape ? (
          <SidePanel {...panelProps} />
        ) : (
          <ToolSheet
            {...panelProps}
            heights={sheetHeights}
            index={sheetIndex}
            sheetRef={sheetRef}
            onIndexChange={setSheetIndex}
          />
        )}
      </View>
      <WorkspaceDialog workspace={workspace} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
});
