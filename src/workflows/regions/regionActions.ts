import { createTimestamp } from '../../domain/dateTime';
import type { Shape, Size } from '../../domain/geometry';
import type { Statistics } from '../../domain/measurement';
import { createId } from '../../domain/records/id';
import { createRegionName, type Region } from '../../domain/records/region';
import { getMapSettings, updateMapSettings } from '../../store/queries';
import type { RecordStore } from '../../store/RecordStore';

/** What `restoreRegion` needs to undo a deletion. */
export interface DeletedRegion {
  region: Region;
  wasReference: boolean;
}

/** Stores a measured shape under the next free name. `stats` are uncalibrated. */
export function addRegion(
  store: RecordStore,
  sessionId: string,
  shape: Shape,
  stats: Statistics,
  imageSize?: Size,
): Region {
  const name = createRegionName(shape.type, store.listIndexedRecords('regionsBySession', sessionId));
  const region = {
    ...shape,
    id: createId(),
    sessionId,
    name,
    createdAt: createTimestamp(),
    stats,
    ...(imageSize && { imageSize }),
  };
  store.setRecord('regions', region);
  return region;
}

export function deleteRegion(store: RecordStore, region: Region): DeletedRegion {
  const wasReference = getMapSettings(store, region.sessionId).referenceRegionId === region.id;
  store.runTransaction(() => {
    store.deleteRecord('regions', region.id);
    if (wasReference) updateMapSettings(store, region.sessionId, { referenceRegionId: null });
  });
  return { region, wasReference };
}

export function restoreRegion(store: RecordStore, { region, wasReference }: DeletedRegion): void {
  store.runTransaction(() => {
    store.setRecord('regions', region);
    if (wasReference) updateMapSettings(store, region.sessionId, { referenceRegionId: region.id });
  });
}

/** Makes `region` the reference of its session, or clears the reference if it is one already. */
export function toggleReferenceRegion(store: RecordStore, { id, sessionId }: Region): void {
  const isReference = getMapSettings(store, sessionId).referenceRegionId === id;
  updateMapSettings(store, sessionId, { referenceRegionId: isReference ? null : id });
}
