import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useIndexedRecords, useTableSelector } from '../../store/hooks';
import { ALL_KEY } from '../../store/schema';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ProfileCard } from './ProfileCard';

export function CalibrationProfilesScreen({
  navigation,
  route,
}: ScreenProps<'CalibrationProfiles'>): ReactElement {
  const { sessionId, timeLapseId } = route.params;
  const profiles = [...useIndexedRecords('allCalibrationProfiles', ALL_KEY)].reverse();
  const targetSessions = useTableSelector('sessions', (store) => {
    if (timeLapseId !== undefined) return store.listIndexedRecords('sessionsByList', timeLapseId);
    const session = sessionId === undefined ? undefined : store.getRecord('sessions', sessionId);
    return session ? [session] : [];
  });

  function openCalibration(): void {
    const readySession = targetSessions.find((session) => session.state === 'ready');
    navigation.navigate('Calibration', { sessionId: readySession?.id }, { pop: true });
  }

  return (
    <Screen>
      <ScreenHeader title="Calibration profiles" />
      {profiles.length === 0 ? (
        <MessageView
          icon={Bookmark}
          title="No profiles yet"
          message="Calibrate one session against a meter and choose Save as profile. Other sessions from the same phone, lens and format can then use its factor."
        >
          <Button label="Calibrate a session" onPress={openCalibration} />
        </MessageView>
      ) : (
        <ScreenScrollView>
          <Column>
            {profiles.map((profile) => (
              <ProfileCard
                key={profile.id}
                profile={profile}
                targetSessions={targetSessions}
                onApplied={() => navigation.goBack()}
              />
            ))}
            <Text variant="footnote" color="secondaryText">
              A profile applies only to the phone model, lens and format that it was measured with.
            </Text>
          </Column>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
