import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createTestServices, type TestServices } from './createTestServices';

/** Renders the whole app and waits for the Sessions screen. Seed `services` with `seedStorage` beforehand. */
export async function renderApp(services: TestServices = createTestServices()): Promise<TestServices> {
  await render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Sessions' });
  return services;
}
