import { decode } from 'jpeg-js';

import { getPixel, setUpEngineWorkspace } from './engineWorkspace';

/** `setUpEngineWorkspace` with the frame commands applied to a file's bytes. */
export function setUpFrameWorkspace() {
  const workspace = setUpEngineWorkspace();
  const { engine, readFile, writeFile } = workspace;

  function writeFrame(file: Uint8Array, name = 'frame') {
    writeFile(name, file);
    return name;
  }

  const inspectFile = (file: Uint8Array) => engine.inspectFrame({ path: writeFrame(file) });
  const meterFile = (file: Uint8Array) => engine.meterFrame({ path: writeFrame(file) });

  async function renderFile(file: Uint8Array, maxSizePx = 1024) {
    const size = await engine.renderFrame({ path: writeFrame(file), outputPath: 'rendered.jpg', maxSizePx });
    const bytes = readFile('rendered.jpg');
    const image = decode(bytes);
    return { size, bytes, getColor: (x: number, y: number) => getPixel(image, x, y) };
  }

  /** Returns what the commands reveal of a frame's samples. A changed sample changes it, barring rounding. */
  async function readFingerprint(file: Uint8Array) {
    const { peakSignal, shadowSignal, medianSignal, saturatedFraction } = await meterFile(file);
    const { bytes } = await renderFile(file);
    return { peakSignal, shadowSignal, medianSignal, saturatedFraction, rendering: bytes.toString('base64') };
  }

  return { ...workspace, writeFrame, inspectFile, meterFile, renderFile, readFingerprint };
}
