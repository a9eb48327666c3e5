import { createApp } from './src/createApp.jsx';
import { createDeviceServices } from './src/services/deviceServices.js';
import { createForumService } from './src/services/forumService.js';
import { createPackService } from './src/services/packService.js';
import { readBackendSettings } from './src/utils/backendSettings.js';

const backend = readBackendSettings({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});
const device = createDeviceServices();

export default createApp({
  ...device,
  packs: createPackService(backend.functionsUrl),
  forum: createForumService(backend, device),
});
