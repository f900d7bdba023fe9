import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { EngineBinding } from '../../src/engine/binding';
import type { PathResolver } from '../../src/engine/commandClient';
import { createHdrEngine } from '../../src/engine/createHdrEngine';
import type { HdrEngine } from '../../src/services/hdrEngine';
import { ADDON_PATH } from '../fakes/nodeEngine';

/** Shells count in blocks of 512 or 1,024 bytes. Node ignores SIGXFSZ, so a write past the limit only fails. */
const LIMITED_SHELL_COMMAND = 'ulimit -f 16 && exec "$@"';
const CHILD_SCRIPT = `
  const [addonPath, commandArguments] = process.argv.slice(1);
  require(addonPath).executeCommand(...JSON.parse(commandArguments), () => {}).then(console.log);
`;

/** Creates the real engine with each command in a child process, where no file can grow past 16 KiB. */
export function createSizeLimitedEngine(resolvePath: PathResolver): HdrEngine {
  const binding: EngineBinding = {
    async executeCommand(id, name, numbers, strings) {
      const commandArguments = JSON.stringify([id, name, numbers, strings]);
      const child = [process.execPath, '-e', CHILD_SCRIPT, ADDON_PATH, commandArguments];
      const { stdout } = await promisify(execFile)('sh', ['-c', LIMITED_SHELL_COMMAND, 'sh', ...child]);
      return stdout;
    },
    cancelCommand() {
      throw new Error('A command in a child process cannot be cancelled');
    },
  };
  return createHdrEngine(binding, resolvePath);
}
