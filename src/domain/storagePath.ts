import { AppError } from './errors/AppError';

/** Splits a path relative to the storage root. Throws `invalidArgument` if it could leave the root. */
export function splitStoragePath(path: string): string[] {
  const segments = path.split('/');
  if (path.startsWith('/') || /[\\\0]/.test(path) || segments.includes('..')) {
    throw new AppError('invalidArgument', `path must be inside the storage root, received "${path}"`);
  }
  return segments.filter((segment) => segment !== '' && segment !== '.');
}
