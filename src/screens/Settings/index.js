export { default as AboutScreen } from './AboutScreen.jsx';
export { default as BackupScreen } from './BackupScreen.jsx';
export { default as EraseScreen } from './EraseScreen.jsx';
export { default as RescueScreen } from './RescueScreen.jsx';
export { default as SettingsScreen } from './SettingsScreen.jsx';
