import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { diagnoseCalibration } from '../../domain/calibration/diagnostics';
import type { ReadySession } from '../../domain/records/session';
import { useCalibration, useIndexedRecords } from '../../store/hooks';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { layout } from '../../ui/Stack';
import { useBackAction } from '../../ui/useBackAction';
import { useIsLandscape } from '../../ui/useIsLandscape';
import { CalibrationMap } from './CalibrationMap';
import { FitPanel } from './FitPanel';
import { PointEditor } from './PointEditor';
import { usePointDraft } from './usePointDraft';

/** The panel has a fixed height, so that the image does not move when a drag opens the editor. */
const PANEL_HEIGHT_FRACTION = 0.51;

const HELP_TEXT = [
  'Hold the meter where the phone was, and read it under the same light as the capture.',
  'Choose three or more even, matte spots, from dark to bright. Tap each one and enter its reading.',
  'The factor k scales the whole image to the meter. R² near 1 and a small mean error show that the points agree.',
].join('\n\n');

export function SessionCalibration({ session }: { session: ReadySession }): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const panelHeight = useWindowDimensions().height * PANEL_HEIGHT_FRACTION;
  const calibration = useCalibration(session);
  const diagnostics = diagnoseCalibration(
    useIndexedRecords('calibrationPointsBySession', session.id),
    calibration,
  );
  const drafting = usePointDraft(session, diagnostics.points.length);
  const { draft } = drafting;
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(draft?.isTyped ?? false, ({ data }) => setLeaveAction(data.action));
  useBackAction(draft !== null && !draft.isTyped, drafting.closeDraft);

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, isLandscape && styles.landscape]}>
        <View style={styles.mapArea}>
          <ScreenHeader title="Calibration">
            <IconButton
              icon={CircleQuestionMark}
              accessibilityLabel="Help"
              onPress={() => setIsHelpOpen(true)}
            />
          </ScreenHeader>
          <CalibrationMap session={session} points={diagnostics.points} drafting={drafting} />
        </View>
        <View style={isLandscape ? layout.fill : [layout.shrink, { height: panelHeight }]}>
          {draft ? (
            <PointEditor
              key={draft.id}
              session={session}
              draft={draft}
              onChange={drafting.updateDraft}
              onClose={drafting.closeDraft}
            />
          ) : (
            <FitPanel
              session={session}
              calibration={calibration}
              diagnostics={diagnostics}
              onEditPoint={drafting.editPoint}
            />
          )}
        </View>
      </KeyboardAvoidingView>
      {isHelpOpen && (
        <Dialog
          title="How to calibrate"
          message={HELP_TEXT}
          dismissLabel="Done"
          onDismiss={() => setIsHelpOpen(false)}
        />
      )}
      {leaveAction && (
        <Dialog
          title="Discard this reading?"
          message="It is not saved yet. Your saved points are kept."
          dismissLabel="Keep editing"
          actions={[{ label: 'Discard', variant: 'danger', onPress: () => navigation.dispatch(leaveAction) }]}
          onDismiss={() => setLeaveAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row' },
  mapArea: { flex: 1, minHeight: 96 },
});
