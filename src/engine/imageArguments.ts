import type { HdrImage } from '../services/hdrEngine';
import type { CommandArguments, PathResolver } from './commandClient';

export function toImageArguments(
  { hdrPath, coveragePath }: HdrImage,
  resolvePath: PathResolver,
): CommandArguments {
  return { hdrPath: resolvePath(hdrPath), coveragePath: coveragePath && resolvePath(coveragePath) };
}
