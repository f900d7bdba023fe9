import { useEffect } from 'react';
import type { SkImage } from 'react-native-skia';

/** Skia's canvas commits after React does, so it may draw a replaced image a little longer. */
const DISPOSAL_DELAY_MS = 1000;

const disposalTimers = new WeakMap<SkImage, ReturnType<typeof setTimeout>>();

/** Frees the memory of `image` once the component stops using it. */
export function useImageDisposal(image: SkImage | undefined): void {
  useEffect(() => {
    if (!image) return;
    // Strict Mode and Fast Refresh run the effect again for the same image.
    clearTimeout(disposalTimers.get(image));
    return () => {
      disposalTimers.set(
        image,
        setTimeout(() => image.dispose(), DISPOSAL_DELAY_MS),
      );
    };
  }, [image]);
}
