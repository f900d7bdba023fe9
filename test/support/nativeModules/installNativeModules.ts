import { TurboModuleRegistry } from 'react-native';

import { loadNodeBinding } from '../../fakes/nodeEngine';
import { createCameraModule } from './cameraModule';
import { createFileSystemModule } from './fileSystemModule';
import { createSqliteModule } from './sqliteModule';

/** Makes a function that looks up native modules return `modules`, and behave as before for other names. */
function overrideLookup(owner, functionName: string, modules: Record<string, unknown>) {
  const lookUpModule = owner[functionName];
  jest
    .spyOn(owner, functionName)
    .mockImplementation((name) => (name in modules ? modules[name] : lookUpModule(name)));
}

/**
 * Replaces the phone's native code, below the JavaScript of each library. The engine is the real one.
 * Call it before the entry point is loaded, since libraries look up their module on import.
 */
export function installNativeModules(documentDirectory: string) {
  const expoModules = {
    BracketCamera: createCameraModule(),
    CloudDrive: null,
    ExpoGo: null,
    ExpoSharing: { shareAsync: jest.fn(async (_uri: string) => {}) },
    ExpoSplashScreen: { preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() },
    ExpoSQLite: createSqliteModule(documentDirectory),
    FileSystem: createFileSystemModule(documentDirectory),
    WatchConnection: null,
  };
  const expoModulesCore = jest.requireMock('expo-modules-core');
  overrideLookup(expoModulesCore, 'requireNativeModule', expoModules);
  overrideLookup(expoModulesCore, 'requireOptionalNativeModule', expoModules);
  overrideLookup(TurboModuleRegistry, 'getEnforcing', { NativeHdrEngine: loadNodeBinding() });
  return expoModules;
}
