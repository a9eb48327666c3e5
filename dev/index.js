import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../src/createApp.jsx';
import { createDeviceServices } from '../src/services/deviceServices.js';
import { createPackService } from '../src/services/packService.js';
import { controls } from './controls.js';
import { createDevForumService } from './forum/devForumService.js';
import PhoneFrame from './PhoneFrame.jsx';
import { PACKS_PORT } from './ports.js';
import { createBrowserServices } from './standIns/browserServices.js';
import { addFontsToBrowser, ExpoGoFonts } from './standIns/fontStandIns.jsx';

const isBrowser = Platform.OS === 'web';
const host = isBrowser ? '127.0.0.1' : process.env.EXPO_PUBLIC_DEV_HOST;
const device = isBrowser ? createBrowserServices() : createDeviceServices();
const Frame = isBrowser ? PhoneFrame : ExpoGoFonts;
if (isBrowser) addFontsToBrowser();

const App = createApp({
  ...device,
  packs: createPackService(controls.packsUrl ?? `http://${host}:${PACKS_PORT}`),
  forum: createDevForumService(host, device),
});

registerRootComponent(function DevApp() {
  return (
    <Frame>
      <App />
    </Frame>
  );
});
