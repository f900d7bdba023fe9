import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/support/renderApp';
import * as storageSectionModule from '../screens/settings/StorageSection';

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

/** Opens Settings while one of its sections throws. Returns the mock of that section. */
async function openFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation();
  const renderSection = jest.spyOn(storageSectionModule, 'StorageSection').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await renderApp();
  await pressButton('Settings');
  return renderSection;
}

afterEach(() => jest.restoreAllMocks());

describe('a screen that throws while rendering', () => {
  it('shows the error', async () => {
    await openFailingScreen();

    expect(screen.getByText('Error: Injected render error')).toBeOnTheScreen();
  });

  it('renders again on Try again', async () => {
    const renderSection = await openFailingScreen();
    renderSection.mockImplementation(() => null);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('returns to the previous screen on Go back', async () => {
    await openFailingScreen();

    await pressButton('Go back');

    expect(screen.getByRole('heading', { name: 'Sessions' })).toBeOnTheScreen();
  });
});
