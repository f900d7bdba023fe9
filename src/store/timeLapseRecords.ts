import type { TimeLapse } from '../domain/records/timeLapse';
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
