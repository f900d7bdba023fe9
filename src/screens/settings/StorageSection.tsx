import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '../../components/RuntimeContext';
import { formatBytes, formatCount } from '../../domain/formatNumber';
import { getTotalSizeBytes } from '../../domain/records/session';
import { useTableSelector } from '../../store/hooks';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function StorageSection(): ReactElement {
  const navigation = useNavigation();
  const { fileSystem, locale } = useServices();
  const sessions = useTableSelector('sessions', (store) => store.listRecords('sessions'));
  const activeSessions = sessions.filter((session) => session.deletedAt === null);
  const deletedBytes = getTotalSizeBytes(sessions.filter((session) => session.deletedAt !== null));
  const { data: availableBytes } = useQuery({
    queryKey: ['availableBytes', sessions.length],
    queryFn: () => fileSystem.getAvailableBytes(),
    staleTime: 0,
  });
  return (
    <Section title="Storage">
      <ListGroup>
        <ListRow
          label={formatCount(activeSessions.length, 'session')}
          value={formatBytes(getTotalSizeBytes(activeSessions), locale)}
        />
        <ListRow
          label="Recently deleted"
          value={formatBytes(deletedBytes, locale)}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        {typeof availableBytes === 'number' && (
          <ListRow label="Free on this phone" value={formatBytes(availableBytes, locale)} />
        )}
      </ListGroup>
    </Section>
  );
}
