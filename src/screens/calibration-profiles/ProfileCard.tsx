import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RenameDialog } from '../../components/RenameDialog';
import { useRuntime } from '../../components/RuntimeContext';
import { describeCamera } from '../../domain/calibration/profiles';
import { formatDate } from '../../domain/dateTime';
import { formatCount, formatFactorK } from '../../domain/formatNumber';
import type { CalibrationProfile } from '../../domain/records/calibration';
import type { Session } from '../../domain/records/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Menu } from '../../ui/Menu';
import { layout, Row } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { ToggleRow } from '../../ui/ToggleRow';
import { spacing } from '../../ui/tokens';
import {
  applyProfile,
  filterMatchingSessions,
  setUsedForNewCaptures,
} from '../../workflows/calibration/profileActions';

interface ProfileCardProps {
  profile: CalibrationProfile;
  /** The sessions that the profile is offered for; may be empty. */
  targetSessions: Session[];
  onApplied: () => void;
}

export function ProfileCard({ profile, targetSessions, onApplied }: ProfileCardProps): ReactElement {
  const { store, services } = useRuntime();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const matchCount = filterMatchingSessions(profile, targetSessions).length;

  function applyToTargets(): void {
    applyProfile(store, profile, targetSessions);
    services.haptics.play('success');
    onApplied();
  }

  return (
    <Card style={styles.card}>
      <Row>
        <View style={layout.fill}>
          <Text variant="headline">{profile.name}</Text>
          <Text variant="footnote" color="secondaryText">
            {describeCamera(profile)}
          </Text>
        </View>
        <Menu
          title={profile.name}
          color="secondaryText"
          items={[
            { label: 'Rename', icon: Pencil, onPress: () => setDialog('rename') },
            { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setDialog('delete') },
          ]}
        />
      </Row>
      <Row gap="xxl" isWrapping>
        <Stat label="Factor k" value={formatFactorK(profile.factorK, services.locale)} isCompact />
        <Stat label="Saved" value={formatDate(profile.createdAt)} isCompact />
      </Row>
      <ToggleRow
        label="Use for new captures"
        isChecked={profile.isUsedForNewCaptures}
        onChange={(isUsed) => setUsedForNewCaptures(store, profile, isUsed)}
      />
      {matchCount > 0 && (
        <Button
          label={
            matchCount === 1 ? 'Apply to this session' : `Apply to ${formatCount(matchCount, 'session')}`
          }
          onPress={applyToTargets}
        />
      )}
      {matchCount === 0 && targetSessions.length > 0 && (
        <Text variant="footnote" color="secondaryText">
          Cannot be applied here: the phone, lens or format differs.
        </Text>
      )}
      {dialog === 'rename' && (
        <RenameDialog
          title="Rename profile"
          initialName={profile.name}
          onSave={(name) => store.updateRecord('calibrationProfiles', profile.id, { name })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <Dialog
          title={`Delete “${profile.name}”?`}
          message="Sessions that use this profile keep their calibration."
          actions={[
            {
              label: 'Delete',
              variant: 'danger',
              onPress: () => store.deleteRecord('calibrationProfiles', profile.id),
            },
          ]}
          onDismiss={closeDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
