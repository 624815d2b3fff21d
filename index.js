// The release entry. Debug builds load dev/phone/index.tsx instead.
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { placeholderAdSlot } from './src/ads/placeholderAdSlot';
import { App } from './src/App';
import { unavailableBilling } from './src/billing/unavailableBilling';
import { createNativeServices, getBuildConfig } from './src/native';

const services = {
  ...createNativeServices(getBuildConfig()),
  billing: unavailableBilling,
  ads: placeholderAdSlot,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
