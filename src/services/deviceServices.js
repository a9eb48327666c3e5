import { audioService } from './audioService.js';
import { backupFileService } from './backupFileService.js';
import { clockService } from './clockService.js';
import DatePicker from './DatePicker.jsx';
import { displayService } from './displayService.js';
import { downloadService } from './downloadService.js';
import { fileService } from './fileService.js';
import { networkService } from './networkService.js';
import { photoService } from './photoService.js';
import SealedPage from './SealedPage.jsx';
import { secretService } from './secretService.js';
import { sharingService } from './sharingService.js';
import { storageService } from './storageService.js';

/** Everything that the app asks of the phone itself. */
export const createDeviceServices = () => ({
  audio: audioService,
  backupFiles: backupFileService,
  clock: clockService,
  display: displayService,
  downloads: downloadService,
  files: fileService,
  network: networkService,
  photos: photoService,
  secrets: secretService,
  sharing: sharingService,
  storage: storageService,
  DatePicker,
  SealedPage,
});
