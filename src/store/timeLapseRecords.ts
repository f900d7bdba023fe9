import { isTimeLapseActive, type TimeLapse } from '../domain/records/timeLapse';
import type { TimeLapseRecords } from '../domain/timeLapseFile';
import type { RecordStore } from './RecordStore';

export function getTimeLapseRecords(store: RecordStore, timeLapse: TimeLapse): TimeLapseRecords {
  return {
    timeLapse,
    mapSettings: store.getRecord('mapSettings', timeLapse.id) ?? null,
    regions: store.listIndexedRecords('regionsBySession', timeLapse.id),
  };
}

export function setTimeLapseRecords(store: RecordStore, records: TimeLapseRecords): void {
  store.runTransaction(() => {
    store.setRecord('timeLapses', records.timeLapse);
    if (records.mapSettings) store.setRecord('mapSettings', records.mapSettings);
    records.regions.forEach((region) => store.setRecord('regions', region));
  });
}

/** Deletes a time-lapse with its scale and regions, unless it is active or has a session, even in Recently deleted. */
export function deleteEmptyTimeLapse(store: RecordStore, id: string): void {
  const timeLapse = store.getRecord('timeLapses', id);
  if (!timeLapse || isTimeLapseActive(timeLapse)) return;
  if (store.listRecords('sessions').some(({ timeLapseId }) => timeLapseId === id)) return;
  const { regions } = getTimeLapseRecords(store, timeLapse);
  store.runTransaction(() => {
    store.deleteRecord('timeLapses', id);
    store.deleteRecord('mapSettings', id);
    regions.forEach((region) => store.deleteRecord('regions', region.id));
  });
}
