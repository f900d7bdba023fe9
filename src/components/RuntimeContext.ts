import { createContext, useContext } from 'react';

import type { Locale } from '../domain/locale';
import type { Services } from '../services';
import type { Runtime } from '../workflows/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('RuntimeContext has no provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useLocale(): Locale {
  return useServices().locale;
}
