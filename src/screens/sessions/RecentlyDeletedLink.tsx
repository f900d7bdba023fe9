import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIndexedIds } from '../../store/hooks';
import { DELETED_SESSIONS_KEY } from '../../store/schema';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { spacing } from '../../ui/tokens';

export function RecentlyDeletedLink(): ReactElement | null {
  const navigation = useNavigation();
  const deletedCount = useIndexedIds('sessionsByList', DELETED_SESSIONS_KEY).length;
  if (deletedCount === 0) return null;
  return (
    <View style={styles.container}>
      <ListGroup>
        <ListRow
          icon={Trash}
          label="Recently deleted"
          value={String(deletedCount)}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
});
