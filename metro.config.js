// Release builds bundle with Expo's CLI, which needs Expo's Metro defaults.
const { getDefaultConfig } = require('expo/metro-config');

module.exports = getDefaultConfig(__dirname);
