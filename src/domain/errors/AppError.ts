import { z } from 'zod';

import { errorCodeSchema, type ErrorCode } from './codes';

const errorDetailsSchema = z.object({
  /** Zero-based index of the input frame that caused the failure. */
  frameIndex: z.int().optional(),
  /** Name of the user's file that caused the failure, without a directory. */
  fileName: z.string().optional(),
  /** Additional storage that the operation needs. */
  requiredBytes: z.number().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** The serializable form of an `AppError`. `message` is technical; users see `describeFailure`. */
export const failureSchema = errorDetailsSchema.extend({ code: errorCodeSchema, message: z.string() });
export type Failure = z.infer<typeof failureSchema>;

/** An expected failure, identified by `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, options: ErrorDetails & { cause?: unknown } = {}) {
    const { cause, ...details } = options;
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

const DAMAGED_FILE_CODES: ErrorCode[] = [
  'fileMissing',
  'fileEmpty',
  'fileTruncated',
  'fileCorrupt',
  'unsupportedFormat',
];

/** True if reading a file that the app wrote failed in a way that another attempt would repeat. */
export function isFileDamaged(error: unknown): boolean {
  return DAMAGED_FILE_CODES.some((code) => hasErrorCode(error, code));
}

/** Serializes any thrown value; one that is not an `AppError` gets the code `unexpected`. */
export function toFailure(error: unknown): Failure {
  if (error instanceof AppError) {
    return { code: error.code, message: error.message, ...error.details };
  }
  return { code: 'unexpected', message: String(error) };
}

export function toAppError({ code, message, ...details }: Failure): AppError {
  return new AppError(code, message, details);
}

/** Throws `cancelled` if `signal` is aborted. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The operation was cancelled');
  }
}
