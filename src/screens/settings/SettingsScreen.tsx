import Crosshair from 'lucide-react-native/icons/crosshair';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncSettings } from '../../components/sync/SyncSettings';
import type { ScreenProps } from '../../navigation/routes';
import { useIndexedIds } from '../../store/hooks';
import { ALL_KEY } from '../../store/schema';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { DefaultsSection } from './DefaultsSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const profileCount = useIndexedIds('allCalibrationProfiles', ALL_KEY).length;
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <SyncSettings />
        <DefaultsSection />
        <StorageSection />
        <ListGroup>
          <ListRow
            icon={Crosshair}
            label="Calibration profiles"
            value={String(profileCount)}
            onPress={() => navigation.navigate('CalibrationProfiles', {})}
          />
          <ListRow icon={Info} label="About and accuracy" onPress={() => navigation.navigate('About')} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
