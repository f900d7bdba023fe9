import { startRuntime, type Runtime } from '../../src/workflows/runtime';
import { createTestServices } from './createTestServices';

const startedRuntimes: Runtime[] = [];

afterEach(async () => {
  await Promise.all(startedRuntimes.splice(0).map((runtime) => runtime.dispose()));
});

/** Launches the workflows of a phone with empty storage. They are stopped after the test. */
export async function startTestRuntime() {
  const services = createTestServices();
  const runtime = await startRuntime(services);
  startedRuntimes.push(runtime);
  return { ...runtime, services };
}
