import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { addSession } from '../../../test/support/addSession';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import { seedStorage } from '../../../test/support/seedStorage';
import * as rowLayoutModule from '../../components/sessions/SessionRowLayout';
import * as progressBarModule from '../../ui/ProgressBar';
import * as runtimeModule from '../../workflows/runtime';

/** Renders the list with a merging session "Atrium" and two ready ones, then starts counting renders. */
async function renderList() {
  const services = createTestServices();
  await seedStorage(services, async (context) => {
    await addSession(context, { id: 'atrium', name: 'Atrium', state: 'processing' });
    await addSession(context, { id: 'lobby', name: 'Lobby' });
    await addSession(context, { id: 'studio', name: 'Studio' });
  });
  services.faults.isProcessingPaused = true;
  services.engine.renderFrame = () => new Promise(() => undefined);
  const startRuntime = jest.spyOn(runtimeModule, 'startRuntime');
  const renderRow = jest.spyOn(rowLayoutModule, 'SessionRowLayout');
  const renderProgressBar = jest.spyOn(progressBarModule, 'ProgressBar');
  await renderApp(services);
  await screen.findByText('Merging 32%');
  renderRow.mockClear();
  renderProgressBar.mockClear();
  return { runtime: await startRuntime.mock.results[0].value, renderRow, renderProgressBar };
}

afterEach(() => jest.restoreAllMocks());

describe('SessionsScreen', () => {
  it('leaves multi-select on the Android back action', async () => {
    await renderList();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await fireEvent(screen.getByRole('button', { name: /^Lobby, / }), 'longPress');
    const [, handleBack] = addBackListener.mock.lastCall;

    const isHandled = await act(async () => handleBack());

    expect(isHandled).toBe(true);
    expect(screen.queryByText('1 selected')).toBeNull();
  });

  it('opens a dialog from the menu of a row', async () => {
    await renderList();
    await fireEvent.press(screen.getByRole('button', { name: 'Actions for Lobby' }));

    await fireEvent.press(screen.getByRole('menuitem', { name: 'Rename' }));

    expect(screen.getByRole('heading', { name: 'Rename session' })).toBeOnTheScreen();
  });

  it('re-renders only the renamed row', async () => {
    const { runtime, renderRow } = await renderList();

    await act(async () => runtime.store.updateRecord('sessions', 'lobby', { name: 'Foyer' }));

    expect(renderRow.mock.calls.map(([props]) => props.title)).toEqual(['Foyer']);
  });

  it('re-renders only one progress bar on a progress tick', async () => {
    const { runtime, renderRow, renderProgressBar } = await renderList();

    await act(async () => runtime.processing.progress.setState({ sessionId: 'atrium', fraction: 0.5 }, true));

    expect(renderProgressBar).toHaveBeenCalledTimes(1);
    expect(renderRow).not.toHaveBeenCalled();
  });
});
