const path = require('node:path');

const SOURCE_PATTERN = '\\.[jt]sx?$';

// Packages beyond jest-expo's own list that publish untranspiled code.
const UNTRANSPILED_PACKAGES = ['@gorhom', '@rnmapbox', '@shopify/flash-list', 'gifted-charts-core'];

// Keeps Node.js's fetch, which Expo would replace with one that needs native code.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  return {
    ...preset,
    rootDir: path.dirname(require.resolve('../package.json')),
    roots: ['<rootDir>/test/native'],
    resolver: '<rootDir>/test/native/support/resolver.cjs',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro loads the source too. The worklets of the CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // Jest has no XMLHttpRequest, and the Node.js build can reach a backend on loopback.
      '^axios$': require.resolve('axios'),
    },
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setUpNativeModules.ts'],
    clearMocks: true,
  };
}

// A file named *.test.ios.ts or *.test.android.ts runs on that platform alone.
module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
};
