import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactElement } from 'react';

import { RenameDialog } from '../../components/RenameDialog';
import { useRuntime } from '../../components/RuntimeContext';
import { getCameraIdentity } from '../../domain/calibration/profiles';
import { LENS_LABELS } from '../../domain/lens';
import type { Calibration } from '../../domain/records/calibration';
import type { Session } from '../../domain/records/session';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { saveProfile } from '../../workflows/calibration/profileActions';

interface ProfileLinksProps {
  session: Session;
  calibration: Calibration | undefined;
}

/** Shown only for a session whose device and lens are known. */
export function ProfileLinks({ session, calibration }: ProfileLinksProps): ReactElement | null {
  const { store } = useRuntime();
  const navigation = useNavigation();
  const [isNaming, setIsNaming] = useState(false);
  const camera = getCameraIdentity(session);
  if (!camera) return null;

  return (
    <>
      <ListGroup>
        {calibration?.source === 'meter' && (
          <ListRow
            icon={BookmarkPlus}
            label="Save as profile"
            description="Reuse this factor without the meter"
            onPress={() => setIsNaming(true)}
          />
        )}
        <ListRow
          icon={Bookmark}
          label="Use a profile"
          description="Apply a factor that you saved earlier"
          onPress={() => navigation.navigate('CalibrationProfiles', { sessionId: session.id })}
        />
      </ListGroup>
      {isNaming && calibration && (
        <RenameDialog
          title="Save as profile"
          initialName={`${LENS_LABELS[camera.lens]} lens`}
          onSave={(name) => {
            saveProfile(store, { ...camera, name, factorK: calibration.factorK });
            navigation.navigate('CalibrationProfiles', {});
          }}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
