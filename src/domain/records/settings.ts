import type { Ramp, ScaleType } from '../colorScale';

export interface Settings {
  id: string;
  syncEnabled: boolean;
  defaultRamp: Ramp;
  defaultScale: ScaleType;
  rawDefault: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  id: 'app',
  syncEnabled: false,
  defaultRamp: 'inferno',
  defaultScale: 'log',
  rawDefault: true,
};
