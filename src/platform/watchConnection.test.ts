import { requireOptionalNativeModule } from 'expo';

import { createWatchConnection } from './watchConnection';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function createAdapter(nativeModule: object | null) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return createWatchConnection();
}

describe('createWatchConnection', () => {
  it('forwards a message to the module', () => {
    const sendMessage = jest.fn();
    createAdapter({ sendMessage }).sendMessage('{}');
    expect(sendMessage).toHaveBeenCalledWith('{}');
  });

  it("subscribes to the module's message event", () => {
    const addListener = jest.fn();
    const listener = jest.fn();
    createAdapter({ addListener }).addListener(listener);
    expect(addListener).toHaveBeenCalledWith('message', listener);
  });

  it('removes the subscription', () => {
    const remove = jest.fn();
    const unsubscribe = createAdapter({ addListener: () => ({ remove }) }).addListener(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalled();
  });

  it('drops messages on a platform without the module', () => {
    expect(() => createAdapter(null).sendMessage('{}')).not.toThrow();
  });
});
