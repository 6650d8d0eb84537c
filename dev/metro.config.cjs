/* global __dirname */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies in the repository's root, which is not one of the workspaces that Expo watches.
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '..')];

module.exports = config;
