const { readBuildConfig } = require('./scripts/build-config');

module.exports = api => {
  const buildConfig = readBuildConfig({ isRelease: api.env('production') });
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as name`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-define', { BUILD_CONFIG: buildConfig }],
    ],
    // Leaves the unused Paper components out of a release, which would load all of them at launch.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
