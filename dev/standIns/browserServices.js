import { audioService } from '../../src/services/audioService.js';
import { clockService } from '../../src/services/clockService.js';
import { displayService } from '../../src/services/displayService.js';
import { networkService } from '../../src/services/networkService.js';
import { photoService } from '../../src/services/photoService.js';
import { controls } from '../controls.js';
import { backupFileStandIn } from './backupFileStandIn.js';
import DatePickerStandIn from './DatePickerStandIn.jsx';
import { createFileStandIns } from './fileStandIns.js';
import { openIndexedTable } from './indexedTable.js';
import SealedPageStandIn from './SealedPageStandIn.jsx';
import { secretStandIn } from './secretStandIn.js';
import { createStorageStandIn } from './storageStandIn.js';

/** The real services where their library runs in a browser, and stand-ins for the rest. */
export const createBrowserServices = () => ({
  audio: audioService,
  clock: clockService,
  network: networkService,
  photos: { ...photoService, async clearOriginals() {} },
  ...createFileStandIns(openIndexedTable('nuku-files'), controls),
  backupFiles: backupFileStandIn,
  display: { ...displayService, fontScale: () => controls.fontScale ?? 1 },
  secrets: secretStandIn,
  sharing: { share: async (uri) => window.open(uri) },
  storage: createStorageStandIn(openIndexedTable('nuku-storage'), controls),
  DatePicker: DatePickerStandIn,
  SealedPage: SealedPageStandIn,
});
