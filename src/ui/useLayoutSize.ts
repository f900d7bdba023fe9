import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
}

/** Returns a view's size, which is zero until it is laid out, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [LayoutSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers can report zero; keeping the size keeps its content mounted.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}
