import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceAdapters } from './src/platform/createDeviceAdapters';
import { PhoneRoot } from './src/platform/startup/PhoneRoot';
import { StartupErrorScreen } from './src/platform/startup/StartupErrorScreen';

function createAppElement() {
  try {
    return <App adapters={createDeviceAdapters()} />;
  } catch (error) {
    return <StartupErrorScreen error={error} />;
  }
}

// Created at load: Android delivers notification events without mounting a component.
const appElement = createAppElement();

function Root() {
  return <PhoneRoot>{appElement}</PhoneRoot>;
}

AppRegistry.registerComponent(appName, () => Root);
