import { useEffect, type ReactElement } from 'react';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';
import { create } from 'zustand';

import type { Unsubscribe } from '../services/task';

/** In the phone's own axes, whatever the interface orientation: x to the right, y to the top, z out of the screen. */
export interface SensorSample {
  x: number;
  y: number;
  z: number;
}

const SENSOR_TYPES = {
  /** Points to the ground on both platforms, in m/s². */
  gravity: SensorType.GRAVITY,
  /** In rad/s. */
  gyroscope: SensorType.GYROSCOPE,
} as const;
type SensorName = keyof typeof SENSOR_TYPES;

interface Subscription {
  name: SensorName;
  listener: (sample: SensorSample) => void;
}

const SAMPLE_INTERVAL_MS = 100;

const useSubscriptions = create<Subscription[]>(() => []);

/** Reports ten times a second while `SensorHost` is mounted; never, if the phone lacks the sensor. */
export function addSensorListener(name: SensorName, listener: Subscription['listener']): Unsubscribe {
  const subscription = { name, listener };
  useSubscriptions.setState((all) => [...all, subscription], true);
  return () => useSubscriptions.setState((all) => all.filter((other) => other !== subscription), true);
}

function SensorReader({ name }: { name: SensorName }): null {
  const { sensor } = useAnimatedSensor(SENSOR_TYPES[name], {
    interval: SAMPLE_INTERVAL_MS,
    adjustToInterfaceOrientation: false,
  });

  useEffect(() => {
    const timer = setInterval(() => {
      const { x, y, z } = sensor.get();
      // The value is zero until the first sample arrives.
      if (x === 0 && y === 0 && z === 0) return;
      for (const subscription of useSubscriptions.getState()) {
        if (subscription.name === name) subscription.listener({ x, y, z });
      }
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [name, sensor]);

  return null;
}

/** Reanimated offers sensors only as a hook, so this component runs one for each sensor that has a listener. */
export function SensorHost(): ReactElement[] {
  const names = new Set(useSubscriptions().map(({ name }) => name));
  return [...names].map((name) => <SensorReader key={name} name={name} />);
}
