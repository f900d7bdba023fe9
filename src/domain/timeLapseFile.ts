import { z } from 'zod';

import { mapSettingsSchema } from './records/mapSettings';
import { regionSchema } from './records/region';
import { timeLapseSchema } from './records/timeLapse';
import { parseVersionedJson, SESSION_FORMAT_VERSION } from './sessionFile';

/** Lies beside the session directories of an archive that holds several shots of a time-lapse. */
export const TIME_LAPSE_FILE_NAME = 'time-lapses.json';

const timeLapseRecordsSchema = z.object({
  timeLapse: timeLapseSchema,
  mapSettings: mapSettingsSchema.nullable(),
  regions: z.array(regionSchema),
});
export type TimeLapseRecords = z.infer<typeof timeLapseRecordsSchema>;

const timeLapseFileSchema = z.object({ timeLapses: z.array(timeLapseRecordsSchema) });

export function serializeTimeLapseFile(timeLapses: TimeLapseRecords[]): string {
  return JSON.stringify({ formatVersion: SESSION_FORMAT_VERSION, timeLapses }, null, 2);
}

/** Throws `formatVersionTooNew` or `sessionFileInvalid`. */
export function parseTimeLapseFile(text: string): TimeLapseRecords[] {
  return parseVersionedJson(timeLapseFileSchema, text).timeLapses;
}
