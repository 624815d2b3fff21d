const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { readBuildConfig } = require('./scripts/build-config');

const IGNORED_DIRECTORIES = ['server', 'e2e', 'build', 'test-results'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Cached transforms contain the inlined build configuration.
  cacheVersion: JSON.stringify(readBuildConfig({ isRelease: false })),
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(
      directory => new RegExp(`^${RegExp.escape(path.join(__dirname, directory, path.sep))}`)
    ),
  },
});
