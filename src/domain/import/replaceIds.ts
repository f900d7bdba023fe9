import type { MapSettings } from '../records/mapSettings';
import type { Region } from '../records/region';
import type { SessionRecords } from '../sessionFile';
import type { TimeLapseRecords } from '../timeLapseFile';

/** Returns the same new id whenever it is called with the same old id. */
export type IdMapper = (id: string) => string;

export function createIdMapper(createId: () => string): IdMapper {
  const newIds = new Map<string, string>();
  return (id) => {
    if (!newIds.has(id)) newIds.set(id, createId());
    return newIds.get(id)!;
  };
}

/** Maps every id. Each record then belongs to the session, whichever session it named before. */
export function replaceSessionIds(records: SessionRecords, mapId: IdMapper): SessionRecords {
  const { session, calibration, calibrationPoints } = records;
  const sessionId = mapId(session.id);
  const calibrationId = calibration && mapId(calibration.id);
  return {
    session: {
      ...session,
      id: sessionId,
      calibrationId,
      frames: session.frames.map((frame) => ({ ...frame, id: mapId(frame.id) })),
    },
    calibration: calibration && { ...calibration, id: mapId(calibration.id), sessionId },
    calibrationPoints: calibrationPoints.map((point) => ({
      ...point,
      id: mapId(point.id),
      sessionId,
      calibrationId: point.calibrationId && calibrationId,
    })),
    ...replaceMapIds(records, sessionId, mapId),
  };
}

export function replaceTimeLapseIds(records: TimeLapseRecords, mapId: IdMapper): TimeLapseRecords {
  const id = mapId(records.timeLapse.id);
  return { timeLapse: { ...records.timeLapse, id }, ...replaceMapIds(records, id, mapId) };
}

interface MapRecords {
  mapSettings: MapSettings | null;
  regions: Region[];
}

function replaceMapIds({ mapSettings, regions }: MapRecords, ownerId: string, mapId: IdMapper): MapRecords {
  return {
    mapSettings: mapSettings && {
      ...mapSettings,
      id: ownerId,
      referenceRegionId: mapSettings.referenceRegionId && mapId(mapSettings.referenceRegionId),
    },
    regions: regions.map((region) => ({ ...region, id: mapId(region.id), sessionId: ownerId })),
  };
}
