import { useFonts } from 'expo-font';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { fontAssets } from '../../src/ui/fonts';
import { PREVIEW_READY_EVENT, type Preview } from '../controls';
import { WatchPreview } from '../WatchPreview';
import { ControlPanel } from './ControlPanel';

const PORTRAIT_SIZE = { width: 390, height: 844 };
const LANDSCAPE_SIZE = { width: 844, height: 390 };
const FRAME_MARGIN_PX = 72;
const MIN_PANEL_WIDTH_PX = 400;

/** The app in a phone frame, beside the controls of the simulated phone. */
export function PreviewPage(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<Preview>();
  const [isLandscape, setIsLandscape] = useState(false);
  const windowSize = useWindowDimensions();
  useFonts(fontAssets);

  useEffect(() => {
    const connectPreview = (): void => setPreview(iframeRef.current?.contentWindow?.preview);
    window.addEventListener(PREVIEW_READY_EVENT, connectPreview);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, connectPreview);
  }, []);

  const { width, height } = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const scale = Math.min(
    1,
    (windowSize.height - FRAME_MARGIN_PX) / height,
    (windowSize.width - FRAME_MARGIN_PX - MIN_PANEL_WIDTH_PX) / width,
  );

  return (
    <div className="preview-page">
      <div className="phone" style={{ width: width * scale, height: height * scale }}>
        <iframe ref={iframeRef} title="Phone" src={location.href} style={{ width, height, scale }} />
      </div>
      <aside className="panel">
        <header>
          <h1>Simulated phone</h1>
          <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
          <button onClick={() => iframeRef.current?.contentWindow?.location.reload()}>Relaunch app</button>
        </header>
        {preview && (
          <div className="sections">
            <ControlPanel store={preview} />
            <section>
              <h2>Watch</h2>
              <WatchPreview watch={preview.watch} />
            </section>
          </div>
        )}
      </aside>
    </div>
  );
}
