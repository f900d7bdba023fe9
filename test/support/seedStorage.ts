import type { Services } from '../../src/services';
import { PersistedStore } from '../../src/store/PersistedStore';
import type { WorkflowContext } from '../../src/workflows/context';

/** Loads the stored records, runs `change` on them and saves them. No app may be running on the same storage. */
export async function seedStorage<Result>(
  services: Services,
  change: (context: WorkflowContext) => Result | Promise<Result>,
): Promise<Result> {
  const store = await PersistedStore.load(services.database);
  const result = await change({ services, store });
  await store.flushChanges();
  return result;
}
