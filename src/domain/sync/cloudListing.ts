/** A path relative to the app's directory in the cloud drive, with forward slashes. */
export type CloudPath = string;

/** `uploaded` means that the server has the file's current contents. */
export type UploadState = 'uploading' | 'uploaded' | 'quotaExceeded' | 'failed';

export interface CloudFile {
  path: CloudPath;
  uploadState: UploadState;
}

export interface CloudListing {
  /** The account that the listing was read from. */
  accountId: string;
  /** False if the app's directory itself does not exist. */
  hasRoot: boolean;
  /** False if the drive may hold files that are not listed. */
  isComplete: boolean;
  /** Files at any depth, including those evicted from the phone and those in the drive's trash. */
  files: CloudFile[];
}

/** Returns an empty string for a path directly in the app's directory. */
export function getParentPath(path: CloudPath): CloudPath {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}
