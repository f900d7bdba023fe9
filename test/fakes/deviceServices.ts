import type { Locale } from '../../src/domain/locale';
import type { AppLifecycle } from '../../src/services/appLifecycle';
import type { Device } from '../../src/services/device';
import type { HapticFeedback, Haptics } from '../../src/services/haptics';
import type { KeepAwake } from '../../src/services/keepAwake';
import type { MotionSensor } from '../../src/services/motionSensor';
import type { Notifications, Reminder } from '../../src/services/notifications';

/** Fakes that hold their state in memory and run in Node and in the browser. */
export interface FakeDeviceServices {
  appLifecycle: AppLifecycle & { setActive(isActive: boolean): void };
  device: Device;
  haptics: Haptics & { playedFeedback: HapticFeedback[] };
  keepAwake: KeepAwake & { isAcquired(): boolean };
  locale: Locale;
  motionSensor: MotionSensor & { emitRotationRate(rotationRateDegPerSec: number): void };
  notifications: Notifications & { isAllowed: boolean; reminders: Map<string, Reminder> };
}

export const LOCALES = {
  'en-US': { languageTag: 'en-US', decimalSeparator: '.', groupingSeparator: ',', uses24HourClock: false },
  'de-DE': { languageTag: 'de-DE', decimalSeparator: ',', groupingSeparator: '.', uses24HourClock: true },
} satisfies Record<string, Locale>;

function createFakeAppLifecycle(): FakeDeviceServices['appLifecycle'] {
  const listeners = new Set<(isActive: boolean) => void>();
  let isActive = true;
  return {
    isActive: () => isActive,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive(value) {
      if (value !== isActive) {
        isActive = value;
        listeners.forEach((listener) => listener(value));
      }
    },
  };
}

function createFakeHaptics(): FakeDeviceServices['haptics'] {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, play: (feedback) => playedFeedback.push(feedback) };
}

function createFakeKeepAwake(): FakeDeviceServices['keepAwake'] {
  const tokens = new Set<symbol>();
  return {
    isAcquired: () => tokens.size > 0,
    acquire() {
      const token = Symbol();
      tokens.add(token);
      return () => tokens.delete(token);
    },
  };
}

function createFakeMotionSensor(): FakeDeviceServices['motionSensor'] {
  const listeners = new Set<(rotationRateDegPerSec: number) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitRotationRate: (rate) => listeners.forEach((listener) => listener(rate)),
  };
}

function createFakeNotifications(): FakeDeviceServices['notifications'] {
  const notifications: FakeDeviceServices['notifications'] = {
    isAllowed: true,
    reminders: new Map(),
    async scheduleReminder(reminder) {
      if (notifications.isAllowed) {
        notifications.reminders.set(reminder.id, reminder);
      }
      return notifications.isAllowed;
    },
    async cancelReminder(id) {
      notifications.reminders.delete(id);
    },
  };
  return notifications;
}

export function createFakeDeviceServices(locale: Locale = LOCALES['en-US']): FakeDeviceServices {
  return {
    appLifecycle: createFakeAppLifecycle(),
    device: { modelName: 'Simulated phone', appVersion: '1.0.0' },
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    locale,
    motionSensor: createFakeMotionSensor(),
    notifications: createFakeNotifications(),
  };
}
