import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { installNativeModules } from './test/support/nativeModules/installNativeModules';

// Reanimated runs on its JavaScript implementation here, which has no sensors.
jest.mock('react-native-reanimated', () => {
  const sensor = { get: () => ({ x: 0, y: 0, z: 0 }) };
  return {
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useAnimatedSensor: () => ({ sensor }),
  };
});

// The space makes a file URI differ from a path in more than its scheme.
const documentDirectory = mkdtempSync(join(tmpdir(), 'hdr luminance-'));
const nativeModules = installNativeModules(documentDirectory);

function loadEntryPoint() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

const RootComponent = loadEntryPoint();

async function launchApp() {
  await render(<RootComponent />);
  await screen.findByRole('heading', { name: 'Sessions' });
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

afterAll(() => rmSync(documentDirectory, { recursive: true, force: true }));

// The tests share one phone, on which the first capture is made once.
describe('the phone entry point, after one capture', () => {
  beforeAll(async () => {
    await launchApp();
    await pressButton('Capture');
    await pressButton('Shutter');
    await screen.findByText('Estimated');
    await screen.unmount();
  });

  it('lists the ready session at the next launch', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: /^Session 1, / })).toBeOnTheScreen();
    expect(screen.getByText('Estimated')).toBeOnTheScreen();
  });

  it('hides the splash screen once the sessions are shown', async () => {
    nativeModules.ExpoSplashScreen.hide.mockClear();

    await launchApp();

    await waitFor(() => expect(nativeModules.ExpoSplashScreen.hide).toHaveBeenCalledTimes(1));
  });

  it('gives the image view the URI of an existing file', async () => {
    await launchApp();

    const [thumbnail] = screen.container.queryAll(({ type }) => type === 'Image');

    expect(existsSync(fileURLToPath(thumbnail.props.source.uri))).toBe(true);
  });

  it('gives the share sheet the URI of the exported Radiance file', async () => {
    const { shareAsync } = nativeModules.ExpoSharing;
    await launchApp();
    await pressButton('Actions for Session 1');
    await fireEvent.press(screen.getByRole('menuitem', { name: 'Export' }));
    await fireEvent.press(await screen.findByRole('checkbox', { name: /False.color/ }));
    await fireEvent.press(screen.getByRole('checkbox', { name: /Uncalibrated/ }));

    await pressButton('Export');

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(readFileSync(fileURLToPath(shareAsync.mock.lastCall[0]), 'latin1')).toMatch(/^#\?RADIANCE/);
  });
});
