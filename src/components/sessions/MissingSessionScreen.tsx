import { useIsFocused, useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../ScreenHeader';

/** Replaces a screen whose session was deleted while it was open. */
export function MissingSessionScreen(): ReactElement {
  const navigation = useNavigation();
  // A screen that deletes its own session stays visible while it slides away.
  if (!useIsFocused()) return <Screen />;
  return (
    <Screen>
      <ScreenHeader title="Session" />
      <MessageView
        icon={ImageOff}
        title="Session deleted"
        message="It may still be in Recently deleted, at the end of the list."
      >
        <Button
          label="Show sessions"
          onPress={() => navigation.navigate('Sessions', undefined, { pop: true })}
        />
      </MessageView>
    </Screen>
  );
}
