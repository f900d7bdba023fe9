import type { Services } from '../services';
import type { PersistedStore } from '../store/PersistedStore';

/** What every workflow needs. */
export interface WorkflowContext {
  services: Services;
  store: PersistedStore;
}
