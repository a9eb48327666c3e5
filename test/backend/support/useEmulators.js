import { EMULATOR_ENV } from '../../../dev/forum/emulatorSettings.js';

// Imported before firebase-admin, which would otherwise look for a real project.
Object.assign(process.env, EMULATOR_ENV);
