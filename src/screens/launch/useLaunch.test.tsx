import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/support/createTestServices';
import { startRuntime } from '../../workflows/runtime';
import { useLaunch } from './useLaunch';

jest.mock('../../workflows/runtime', () => ({ startRuntime: jest.fn() }));

async function renderLaunch({ isActive }) {
  const runtime = { dispose: jest.fn(async () => {}) };
  jest.mocked(startRuntime).mockReset().mockResolvedValue(runtime);
  const services = createTestServices();
  services.appLifecycle.setActive(isActive);
  const { result } = await renderHook(() => useLaunch(services));
  return { result, runtime, appLifecycle: services.appLifecycle };
}

describe('useLaunch', () => {
  it('starts no workflow when the app is launched in the background', async () => {
    await renderLaunch({ isActive: false });
    expect(startRuntime).not.toHaveBeenCalled();
  });

  it('starts the runtime when an app launched in the background becomes active', async () => {
    const { result, runtime, appLifecycle } = await renderLaunch({ isActive: false });
    await act(() => appLifecycle.setActive(true));
    await waitFor(() => expect(result.current.runtime).toBe(runtime));
  });

  it('keeps the runtime when the app leaves the foreground', async () => {
    const { runtime, appLifecycle } = await renderLaunch({ isActive: true });
    await act(() => appLifecycle.setActive(false));
    expect(runtime.dispose).not.toHaveBeenCalled();
  });
});
