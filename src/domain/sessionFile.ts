import { z } from 'zod';

import { AppError } from './errors/AppError';
import { calibrationPointSchema, calibrationSchema } from './records/calibration';
import { mapSettingsSchema } from './records/mapSettings';
import { regionSchema } from './records/region';
import { sessionSchema } from './records/session';

export const SESSION_FILE_NAME = 'session.json';
export const SESSION_FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.int().positive() });

const sessionRecordsSchema = z.object({
  session: sessionSchema,
  calibration: calibrationSchema.nullable(),
  calibrationPoints: z.array(calibrationPointSchema),
  mapSettings: mapSettingsSchema.nullable(),
  regions: z.array(regionSchema),
});

/** Every record of one session: the contents of session.json. */
export type SessionRecords = z.infer<typeof sessionRecordsSchema>;

export function serializeSessionFile(records: SessionRecords): string {
  return JSON.stringify({ formatVersion: SESSION_FORMAT_VERSION, ...records }, null, 2);
}

/** Throws `formatVersionTooNew` or `sessionFileInvalid`. */
export function parseSessionFile(text: string): SessionRecords {
  return parseVersionedJson(sessionRecordsSchema, text);
}

/** Parses a JSON file that has a `formatVersion`. Throws `formatVersionTooNew` or `sessionFileInvalid`. */
export function parseVersionedJson<Value>(schema: z.ZodType<Value>, text: string): Value {
  const json = parseJson(text);
  const { formatVersion } = validateJson(versionSchema, json);
  if (formatVersion > SESSION_FORMAT_VERSION) {
    throw new AppError(
      'formatVersionTooNew',
      `formatVersion must be at most ${SESSION_FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  return validateJson(schema, json);
}

function parseJson(text: string): unknown {
  try {
    // Trimming removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new AppError('sessionFileInvalid', `text is not valid JSON: ${cause}`, { cause });
  }
}

function validateJson<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new AppError('sessionFileInvalid', z.prettifyError(result.error), { cause: result.error });
  }
  return result.data;
}
