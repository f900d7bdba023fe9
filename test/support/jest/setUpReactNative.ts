import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real files, the database and the engine.
configure({ asyncUtilTimeout: 20_000 });
