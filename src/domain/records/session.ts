import { z } from 'zod';

import { timestampSchema } from '../dateTime';
import { failureSchema } from '../errors/AppError';
import { viewSchema } from '../geometry';
import { frameFormatSchema, lensSchema } from '../lens';
import { imageSummarySchema } from '../measurement';
import { mergeReportSchema } from '../mergeReport';
import { idSchema } from './id';

export const MAX_NAME_LENGTH = 120;

/** A path inside the session's directory. No segment starts with a dot, so it cannot leave the directory. */
const sessionPathSchema = z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/);

export const frameSchema = z.object({
  id: idSchema,
  /** Zero-based position in the bracket. */
  index: z.int().nonnegative(),
  exposureSec: z.number().positive(),
  iso: z.number().positive(),
  aperture: z.number().positive(),
  path: sessionPathSchema,
  format: frameFormatSchema,
  /** Zero until the session is merged. */
  saturatedFrac: z.number(),
});
export type Frame = z.infer<typeof frameSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  name: z.string(),
  notes: z.string(),
  createdAt: timestampSchema,
  /** Null for imported frames and Radiance files. */
  lens: lensSchema.nullable(),
  deviceModel: z.string().nullable(),
  /** The camera's view angle along the long side, if it reported one. */
  fieldOfViewDeg: z.number().positive().nullable(),
  raw: z.boolean(),
  state: z.enum(['capturing', 'processing', 'ready', 'failed']),
  error: failureSchema.nullable(),
  /** Processing runs that started and did not end, because the app was killed. */
  interruptionCount: z.int().nonnegative(),
  timeLapseId: idSchema.nullable(),
  /** Zero-based position in the time-lapse's schedule. */
  shotIndex: z.int().nonnegative().nullable(),
  /** Empty until the whole bracket is stored, so a partial bracket cannot be merged. Empty for a Radiance import. */
  frames: z.array(frameSchema),
  /** If false, the frame files are deleted once the HDR is stored. */
  keepOriginals: z.boolean(),
  /** Zero until the HDR is stored. */
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
  hdrPath: sessionPathSchema.nullable(),
  coveragePath: sessionPathSchema.nullable(),
  view: viewSchema.nullable(),
  mergeReport: mergeReportSchema.nullable(),
  summary: imageSummarySchema.nullable(),
  calibrationId: idSchema.nullable(),
  sizeBytes: z.number().nonnegative(),
  /** Set while the session is in Recently deleted. */
  deletedAt: timestampSchema.nullable(),
  /** Set before the files are purged, so that the next launch finishes an interrupted removal. */
  isPurging: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export type ReadySession = Session & {
  state: 'ready';
  hdrPath: string;
  summary: NonNullable<Session['summary']>;
};

export function isSessionReady(session: Session | undefined): session is ReadySession {
  return session?.state === 'ready' && session.hdrPath !== null && session.summary !== null;
}

/** True if the files of `session.frames` are on the phone. */
export function hasOriginals(session: Session): boolean {
  return session.frames.length > 0 && (session.keepOriginals || session.hdrPath === null);
}

/** False for a session whose capture did not finish: Retry must capture again. */
export function isProcessable(session: Session): boolean {
  return session.frames.length > 0 || session.hdrPath !== null;
}

/** Returns a session in the `capturing` state with the given fields. */
export function createSession(
  fields: Pick<Session, 'id' | 'name' | 'createdAt'> & Partial<Session>,
): Session {
  return {
    notes: '',
    lens: null,
    deviceModel: null,
    fieldOfViewDeg: null,
    raw: false,
    state: 'capturing',
    error: null,
    interruptionCount: 0,
    timeLapseId: null,
    shotIndex: null,
    frames: [],
    keepOriginals: true,
    width: 0,
    height: 0,
    hdrPath: null,
    coveragePath: null,
    view: null,
    mergeReport: null,
    summary: null,
    calibrationId: null,
    sizeBytes: 0,
    deletedAt: null,
    isPurging: false,
    ...fields,
  };
}

export function getTotalSizeBytes(sessions: Session[]): number {
  return sessions.reduce((totalBytes, session) => totalBytes + session.sizeBytes, 0);
}
