const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const withBundleSettings = require('../plugins/withBundleSettings.cjs');

module.exports = {
  ...withBundleSettings(getDefaultConfig(__dirname)),
  watchFolders: [path.resolve(__dirname, '..')],
};
