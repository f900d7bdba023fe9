import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FailureBanner } from '../../components/FailureBanner';
import { NumberField } from '../../components/NumberField';
import { useMeasurement } from '../../components/regions/useMeasurement';
import { useRuntime } from '../../components/RuntimeContext';
import { RepairBanner } from '../../components/sessions/RepairBanner';
import { describeSpotRejection } from '../../domain/calibration/spot';
import { isFileDamaged } from '../../domain/errors/AppError';
import { formatLuminance } from '../../domain/formatNumber';
import { parsePositiveNumber } from '../../domain/parseNumber';
import type { ReadySession } from '../../domain/records/session';
import { createPointShape } from '../../domain/shapes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ToggleRow } from '../../ui/ToggleRow';
import { spacing } from '../../ui/tokens';
import { saveCalibrationPoint } from '../../workflows/calibration/calibrationActions';
import { getHdrImage } from '../../workflows/storagePaths';
import { SpotSizeControl } from './SpotSizeControl';
import type { PointDraft } from './usePointDraft';

interface PointEditorProps {
  session: ReadySession;
  draft: PointDraft;
  onChange: (changes: Partial<PointDraft>) => void;
  onClose: () => void;
}

export function PointEditor({ session, draft, onChange, onClose }: PointEditorProps): ReactElement {
  const runtime = useRuntime();
  const { locale, haptics } = runtime.services;
  const { bottom } = useSafeAreaInsets();
  const { id, x, y, radiusPx, isExcluded } = draft;
  const measurement = useMeasurement(getHdrImage(session), createPointShape({ x, y }, radiusPx));
  const statistics = measurement.data?.statistics;
  const rejection = statistics ? describeSpotRejection(statistics) : null;
  const reading = parsePositiveNumber(draft.readingText, locale);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const save = useMutation({
    mutationFn: (meterCdm2: number) =>
      saveCalibrationPoint(runtime, session, { id, x, y, radiusPx, isExcluded, meterCdm2 }),
    onSuccess: (isSaved) => (isSaved ? onClose() : haptics.play('error')),
  });
  const error = save.error ?? measurement.error;

  function submitPoint(): void {
    setIsSubmitted(true);
    if (reading.value !== null) save.mutate(reading.value);
  }

  function removePoint(): void {
    runtime.store.deleteRecord('calibrationPoints', id);
    onClose();
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: Math.max(bottom, spacing.lg) }]}
    >
      <Row style={styles.titleRow}>
        <Text variant="headline" role="heading">
          Point {draft.number}
        </Text>
        <Text variant="footnote" color="secondaryText" style={layout.fill}>
          {statistics &&
            `${formatLuminance(statistics.mean, locale, statistics.clippedFraction > 0)} cd/m² estimated`}
        </Text>
        {!draft.isNew && (
          <IconButton icon={Trash} color="danger" accessibilityLabel="Remove point" onPress={removePoint} />
        )}
      </Row>
      {rejection !== null && <Banner tone="danger" message={rejection} />}
      {isFileDamaged(error) ? <RepairBanner sessionId={session.id} /> : <FailureBanner error={error} />}
      <NumberField
        label="Meter reading"
        unit="cd/m²"
        value={draft.readingText}
        onChangeText={(readingText) => onChange({ readingText, isTyped: true })}
        onSubmitEditing={submitPoint}
        error={isSubmitted ? reading.error : null}
        showsParsedValue
      />
      <SpotSizeControl session={session} draft={draft} onChange={(value) => onChange({ radiusPx: value })} />
      {!draft.isNew && (
        <ToggleRow
          label="Use in the fit"
          isChecked={!isExcluded}
          onChange={(isUsed) => onChange({ isExcluded: !isUsed })}
        />
      )}
      <Row style={styles.buttons}>
        <Button label="Cancel" variant="secondary" onPress={onClose} style={layout.fill} />
        <Button
          label="Save point"
          isDisabled={rejection !== null || save.isPending}
          onPress={submitPoint}
          style={styles.saveButton}
        />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.sm },
  titleRow: { minHeight: 44 },
  buttons: { marginTop: 'auto' },
  saveButton: { flex: 2 },
});
