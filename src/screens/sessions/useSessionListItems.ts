import { useMemo } from 'react';

import { useRuntime } from '../../components/RuntimeContext';
import { hasOnlyFailures, isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import {
  groupByDay,
  matchesQuery,
  matchesSession,
  type ListEntry,
  type ListItem,
} from '../../domain/sessionList';
import { useIndexedIds, useIndexedRecords, useTableSelector } from '../../store/hooks';
import type { RecordStore } from '../../store/RecordStore';
import { ALL_KEY, SINGLE_SESSIONS_KEY } from '../../store/schema';

/** Returns the rows of the list. Without a query, a change inside one session does not rebuild them. */
export function useSessionListItems(query: string): ListItem[] {
  const { store } = useRuntime();
  const isSearching = query.trim() !== '';
  const singleSessionIds = useIndexedIds('sessionsByList', SINGLE_SESSIONS_KEY);
  const matchingSessionIds = useTableSelector('sessions', () =>
    isSearching ? findSessionIds(store, query) : null,
  );
  const timeLapses = useIndexedRecords('allTimeLapses', ALL_KEY);
  const timeLapseIds = useTableSelector('sessions', () =>
    timeLapses
      .filter((timeLapse) => isListed(store, timeLapse) && matchesQuery(timeLapse.name, query))
      .map((timeLapse) => timeLapse.id),
  );
  const sessionIds = matchingSessionIds ?? singleSessionIds;

  return useMemo(
    () =>
      groupByDay([
        ...sessionIds.map((id): ListEntry => ({
          type: 'session',
          id,
          createdAt: store.getRecord('sessions', id)!.createdAt,
        })),
        ...timeLapseIds.map((id): ListEntry => ({
          type: 'timeLapse',
          id,
          createdAt: store.getRecord('timeLapses', id)!.createdAt,
        })),
      ]),
    [store, sessionIds, timeLapseIds],
  );
}

/** A shot of a time-lapse is found on its own only through its notes, since its name repeats the series' name. */
function findSessionIds(store: RecordStore, query: string): string[] {
  return store
    .listRecords('sessions')
    .filter((session) => session.deletedAt === null && (session.timeLapseId === null || session.notes !== ''))
    .filter((session) => matchesSession(session, query))
    .map((session) => session.id);
}

function isListed(store: RecordStore, timeLapse: TimeLapse): boolean {
  return (
    isTimeLapseActive(timeLapse) ||
    hasOnlyFailures(timeLapse) ||
    store.hasIndexedRecords('sessionsByList', timeLapse.id)
  );
}
