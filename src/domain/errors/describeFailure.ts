import { formatBytes } from '../formatNumber';
import type { Locale } from '../locale';
import type { Failure } from './AppError';
import type { ErrorCode } from './codes';

/** What happened and the next step. `{file}` stands for the file or frame that caused the failure. */
const FAILURE_TEXTS: Record<ErrorCode, string> = {
  cancelled: 'This was cancelled.',
  storageFull: 'The phone’s storage is full. Empty Recently deleted or remove other files, then try again.',
  fileMissing: '{file} is missing from the phone. Capture or import the session again.',
  readFailed: '{file} could not be read. Try again.',
  writeFailed: 'A file could not be saved. Try again.',
  databaseFailed: 'The app’s library could not be opened or saved. Your files are untouched. Try again.',
  invalidArgument: 'This request could not be carried out. Check the values and try again.',
  unexpected: 'Something went wrong. Try again.',

  fileEmpty: '{file} is empty. Use another copy of it.',
  fileTruncated: '{file} is incomplete. Use another copy of it, or capture again.',
  fileCorrupt: '{file} is damaged. Use another copy of it, or capture again.',
  unsupportedFormat:
    '{file} is in a format that this app cannot read. Use Bayer DNG, JPEG or Radiance files.',
  unsupportedHeic: '{file} is a HEIC photo. Use DNG or JPEG frames.',
  unsupportedLinearDng: '{file} is an already processed DNG, such as ProRAW. Use Bayer RAW or JPEG frames.',
  missingExposure: '{file} has no shutter time, ISO or aperture. Use the camera’s original files.',
  mixedSizes: '{file} differs in size from the other frames. Use frames from one bracket.',
  mixedFormats: '{file} differs in format from the other frames. Use only DNG or only JPEG frames.',
  tooManyFrames: 'A bracket can have at most 32 frames. Choose fewer.',
  imageTooLarge: '{file} is larger than 64 megapixels. Use a smaller image.',
  outOfMemory: 'The phone ran out of memory. Close other apps and try again.',
  regionEmpty: 'This shape covers no part of the image. Move it onto the image.',
  processingInterrupted: 'The app closed twice while merging this session. Its frames are safe. Try again.',

  cameraPermissionDenied: 'Camera access is off. Allow it in Settings.',
  cameraUnavailable: 'No camera with manual exposure is available. Close other camera apps and try again.',
  cameraBusy: 'The camera is busy with another capture. Wait for it to finish, or stop it.',
  cameraInterrupted: 'The camera was interrupted before the bracket was complete. Capture again.',
  cameraTimeout: 'The camera stopped responding. Capture again.',
  captureFailed: 'The camera could not finish the bracket. Capture again.',
  captureInterrupted: 'The app closed before the bracket was complete. Capture again.',
  exposureNotApplied:
    'The camera ignored the shutter times, so all frames are alike. Try another lens or format.',

  archiveCorrupt: '{file} is damaged or is not a ZIP archive. Ask for a new copy.',
  archiveNotSession:
    '{file} holds no session. Export it as a Session ZIP, or unzip it and choose the HDR files or frames inside.',
  archiveUnsafeEntry: '{file} has files that point outside its session. Export it again.',
  archiveTooLarge: '{file} holds more data than a session can. Export it again.',
  archiveIncomplete: '{file} lacks some of its session’s files. Export it again.',
  framesNotBracket:
    'These frames repeat exposures or were taken far apart in time. Choose the frames of one bracket at a time.',
  formatVersionTooNew: 'This data was saved by a newer version of the app. Update the app to open it.',
  sessionFileInvalid: 'The session data in this file is damaged. Export it again.',
  sharingUnavailable: 'Sharing is not available right now. Try again.',

  cloudUnavailable: 'Cloud drive unavailable. Sign in to iCloud and turn on iCloud Drive.',
  cloudOffline: 'The phone is offline. Uploads continue when it reconnects.',
  cloudQuotaExceeded: 'Your cloud drive is full. Free some space there, then retry.',
  cloudFailed: 'The upload did not finish. Try again.',
};

/** Returns the text that users see for a failure. */
export function describeFailure(failure: Failure, locale: Locale): string {
  const text = FAILURE_TEXTS[failure.code].replace('{file}', () => describeFile(failure));
  return failure.requiredBytes === undefined
    ? text
    : `${text} Another ${formatBytes(failure.requiredBytes, locale)} is needed.`;
}

function describeFile({ fileName, frameIndex }: Failure): string {
  if (fileName !== undefined) return `“${fileName}”`;
  return frameIndex === undefined ? 'The file' : `Frame ${frameIndex + 1}`;
}
