// The entry of debug builds: the release adapters, with stand-ins for billing and ads.
import { AppRegistry, Platform } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createNativeServices, getBuildConfig } from '../../src/native';
import { createFakeAdSlot } from '../fakes/ads';
import { createDevelopmentBilling } from '../fakes/billing';
import { DevOverlay } from '../fakes/overlay';

// The Android emulator reaches its host at 10.0.2.2. A real phone needs APP_API_URL.
const LOCAL_API_URL = Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

const buildConfig = getBuildConfig();
const apiUrl = buildConfig.apiUrl || LOCAL_API_URL;
const services = {
  ...createNativeServices({ ...buildConfig, apiUrl }),
  billing: createDevelopmentBilling(apiUrl),
  ads: createFakeAdSlot(),
};

function Root() {
  return (
    <>
      <App services={services} />
      <DevOverlay />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
