import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { LOCALES } from '../../test/fakes/deviceServices';
import { PREVIEW_READY_EVENT } from '../controls';
import { PREVIEW_PATH } from '../protocol';
import { openChannel } from './channel';
import { createControlStore, loadControls } from './controlStore';
import { createBrowserServices } from './createBrowserServices';

/** Renders the app over the data of the URL's `storage` parameter. */
export async function startApp(): Promise<void> {
  const storageId = new URLSearchParams(location.search).get('storage') ?? 'default';
  const baseUrl = `${location.origin}${PREVIEW_PATH}/${storageId}`;
  const controls = loadControls(storageId);

  const channel = await openChannel(baseUrl);
  const services = createBrowserServices(baseUrl, channel, LOCALES[controls.phone?.languageTag ?? 'en-US']);
  const controlStore = await createControlStore(storageId, services, channel);
  await controlStore.setControls(controls);

  document.body.classList.add('app');
  registerRootComponent(() => <App services={services} />);
  window.preview = { ...controlStore, services, watch: services.watchConnection };
  window.top?.dispatchEvent(new Event(PREVIEW_READY_EVENT));
}
