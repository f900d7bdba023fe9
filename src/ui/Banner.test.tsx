import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';

beforeEach(() => jest.clearAllMocks());

describe('Banner', () => {
  it('announces an error to the screen reader', async () => {
    await render(<Banner tone="danger" message="The export failed." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The export failed.');
  });

  it('does not announce a notice', async () => {
    await render(<Banner message="Keep the app open." />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
