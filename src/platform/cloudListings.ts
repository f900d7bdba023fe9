import { getParentPath, type CloudFile, type UploadState } from '../domain/sync/cloudListing';

export interface NativeListedFile {
  path: string;
  isUploaded: boolean;
  uploadErrorCode?: string | null;
}

/** An evicted file `name` can be on the phone as `.name.icloud`. */
const PLACEHOLDER_PATTERN = /(^|\/)\.([^/]+)\.icloud$/;

function getUploadState({ isUploaded, uploadErrorCode }: NativeListedFile): UploadState {
  if (isUploaded) {
    return 'uploaded';
  }
  if (!uploadErrorCode || uploadErrorCode === 'cloudOffline') {
    return 'uploading';
  }
  return uploadErrorCode === 'cloudQuotaExceeded' ? 'quotaExceeded' : 'failed';
}

function toCloudFile(file: NativeListedFile): CloudFile {
  // Foundation returns names in decomposed form.
  const path = file.path.normalize('NFC');
  return PLACEHOLDER_PATTERN.test(path)
    ? { path: path.replace(PLACEHOLDER_PATTERN, '$1$2'), uploadState: 'uploaded' }
    : { path, uploadState: getUploadState(file) };
}

const STATES_BY_PRECEDENCE: UploadState[] = ['quotaExceeded', 'failed', 'uploading', 'uploaded'];

/**
 * Combines the metadata index with the phone's replica. Either can lag behind the other, so a file exists if one of
 * them lists it, and is uploaded only if neither says otherwise.
 */
export function mergeListings(
  metadataFiles: NativeListedFile[],
  replicaFiles: NativeListedFile[],
): CloudFile[] {
  const files = [...metadataFiles, ...replicaFiles].map(toCloudFile);
  // The metadata index also lists directories.
  const directoryPaths = new Set(files.map(({ path }) => getParentPath(path)));
  const filesByPath = new Map<string, CloudFile>();
  for (const uploadState of STATES_BY_PRECEDENCE) {
    for (const file of files) {
      if (file.uploadState === uploadState && !filesByPath.has(file.path) && !directoryPaths.has(file.path)) {
        filesByPath.set(file.path, file);
      }
    }
  }
  return [...filesByPath.values()];
}
