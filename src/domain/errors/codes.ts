import { z } from 'zod';

const generalErrorCodes = [
  'cancelled',
  'storageFull',
  'fileMissing',
  'readFailed',
  'writeFailed',
  'databaseFailed',
  'invalidArgument',
  'unexpected',
] as const;

const engineErrorCodes = [
  'fileEmpty',
  'fileTruncated',
  'fileCorrupt',
  'unsupportedFormat',
  'unsupportedHeic',
  'unsupportedLinearDng',
  'missingExposure',
  'mixedSizes',
  'mixedFormats',
  'tooManyFrames',
  'imageTooLarge',
  'outOfMemory',
  'regionEmpty',
  'processingInterrupted',
] as const;

const cameraErrorCodes = [
  'cameraPermissionDenied',
  'cameraUnavailable',
  'cameraBusy',
  'cameraInterrupted',
  'cameraTimeout',
  'captureFailed',
  'captureInterrupted',
  'exposureNotApplied',
] as const;

const importErrorCodes = [
  'archiveCorrupt',
  'archiveNotSession',
  'archiveUnsafeEntry',
  'archiveTooLarge',
  'archiveIncomplete',
  'framesNotBracket',
  'formatVersionTooNew',
  'sessionFileInvalid',
  'sharingUnavailable',
] as const;

const cloudErrorCodes = ['cloudUnavailable', 'cloudOffline', 'cloudQuotaExceeded', 'cloudFailed'] as const;

/** Every expected failure. The engine and the native modules reject with these codes. */
export const errorCodeSchema = z.enum([
  ...generalErrorCodes,
  ...engineErrorCodes,
  ...cameraErrorCodes,
  ...importErrorCodes,
  ...cloudErrorCodes,
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;
