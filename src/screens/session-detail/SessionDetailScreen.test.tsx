import { fireEvent, screen } from '@testing-library/react-native';

import { addSession } from '../../../test/support/addSession';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import { seedStorage } from '../../../test/support/seedStorage';
import { getPreviewPaths } from '../../workflows/storagePaths';

describe('SessionDetailScreen', () => {
  it('rebuilds a missing preview on Repair', async () => {
    const services = createTestServices();
    await seedStorage(services, (context) => addSession(context, { id: 'lobby', name: 'Lobby' }));
    const { toneMappedPath } = getPreviewPaths('lobby');
    await services.fileSystem.remove(toneMappedPath);
    await renderApp(services);
    await fireEvent.press(screen.getByRole('button', { name: /^Lobby, / }));
    const preview = screen.getByRole('button', { name: 'HDR preview' });
    await fireEvent(preview.queryAll(({ type }) => type === 'Image')[0], 'error');

    await fireEvent.press(screen.getByRole('button', { name: 'Repair' }));

    await screen.findByRole('button', { name: 'HDR preview' });
    expect(await services.fileSystem.exists(toneMappedPath)).toBe(true);
  });
});
