import { registerRootComponent } from 'expo';
import { LoadSkiaWeb } from 'react-native-skia/lib/module/web';

import { PreviewPage } from './panel/PreviewPage';
import { CANVASKIT_PATH } from './protocol';

const WIDE_WINDOW_QUERY = '(min-width: 860px) and (min-height: 520px)';

// A wide window shows the control panel and loads this page again in a phone-sized iframe.
if (window === window.top && matchMedia(WIDE_WINDOW_QUERY).matches) {
  registerRootComponent(PreviewPage);
} else {
  void LoadSkiaWeb({ locateFile: () => CANVASKIT_PATH, verifyWasm: false }).then(() => {
    // Skia binds to CanvasKit when it is imported, so the app must be evaluated afterwards.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { startApp }: typeof import('./app/startApp') = require('./app/startApp');
    return startApp();
  });
}
