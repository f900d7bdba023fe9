// Builds the engine's Node-API addon into modules/hdr-engine/build. Only changed sources are compiled.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const sourceDirectory = path.join(__dirname, '../modules/hdr-engine');
const buildDirectory = path.join(sourceDirectory, 'build');

/** Prints CMake's standard output only on failure, so that it does not mix with that of the calling script. */
function runCmake(cmakeArguments: string[]): void {
  const { error, status, stdout } = spawnSync('cmake', cmakeArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (error) {
    console.error(`Cannot run cmake (${error.message}). The README lists the prerequisites.`);
    process.exit(1);
  }
  if (status !== 0) {
    process.stderr.write(stdout);
    process.exit(1);
  }
}

const isConfigured = ['Makefile', 'build.ninja'].some((name) => existsSync(path.join(buildDirectory, name)));
if (!isConfigured) {
  console.error('Building the image engine. The first build takes about a minute.');
  runCmake([
    '-S',
    sourceDirectory,
    '-B',
    buildDirectory,
    '-DCMAKE_BUILD_TYPE=Release',
    '-DHDR_ENGINE_NODE_ADDON=ON',
  ]);
}
const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
runCmake(['--build', buildDirectory, '--parallel', jobCount]);
