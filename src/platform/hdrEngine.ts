import nativeHdrEngine from 'hdr-engine';

import type { PathResolver } from '../engine/commandClient';
import { createHdrEngine } from '../engine/createHdrEngine';
import type { HdrEngine } from '../services/hdrEngine';

export function createPhoneEngine(resolvePath: PathResolver): HdrEngine {
  return createHdrEngine(nativeHdrEngine, resolvePath);
}
