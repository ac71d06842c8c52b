const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory, '/').replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these variables, so a change must invalidate the transform cache.
  cacheVersion: `${process.env.DROPLINE_API_URL} ${process.env.API_PORT}`,
  resolver: {
    blockList: ['server', 'build', 'screenshots'].map(createDirectoryPattern),
  },
});
