import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../ui/tokens';
import { useIsLandscape } from '../../ui/useIsLandscape';
import type { CameraConfiguration } from '../../workflows/capture/captureContext';
import type { CaptureState } from '../../workflows/capture/captureState';
import { BracketEditor } from './BracketEditor';
import { BracketPanel } from './BracketPanel';
import { CaptureControls } from './CaptureControls';
import { CaptureHeader } from './CaptureHeader';
import { useCaptureActions } from './useCaptureActions';
import { Viewfinder } from './Viewfinder';

const SIDE_PANEL_WIDTH = 360;

interface CaptureViewProps {
  state: CaptureState;
  configuration: CameraConfiguration;
}

/** The viewfinder with its controls: below it in portrait, beside it in landscape. */
export function CaptureView({ state, configuration }: CaptureViewProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { bottom } = useSafeAreaInsets();
  const actions = useCaptureActions();
  const [isEditing, setIsEditing] = useState(false);

  const header = <CaptureHeader state={state} configuration={configuration} />;
  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      {!isLandscape && header}
      <Viewfinder state={state} lens={configuration.lens} onRetry={actions.retry} />
      <View
        style={[
          isLandscape ? styles.sidePanel : styles.bottomPanel,
          { paddingBottom: Math.max(bottom, spacing.md) },
        ]}
      >
        {isLandscape && header}
        <BracketPanel state={state} lens={configuration.lens} onEdit={() => setIsEditing(true)} />
        <CaptureControls state={state} actions={actions} />
      </View>
      {isEditing && (
        <BracketEditor
          bracket={state.bracket}
          lens={configuration.lens}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  landscapeContainer: { flexDirection: 'row' },
  bottomPanel: { flexGrow: 1, justifyContent: 'space-between' },
  sidePanel: { width: SIDE_PANEL_WIDTH, justifyContent: 'space-between' },
});
