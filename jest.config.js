// These packages publish only ES modules, JSX or TypeScript.
const UNCOMPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    testEnvironment: '<rootDir>/test/support/jest/environment.mjs',
    resolver: '<rootDir>/test/support/jest/resolver.cjs',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/jest/layoutEvents.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/jest/failOnConsole.js',
      '<rootDir>/test/support/jest/stackTraceLimit.js',
    ],
    // React reads these for every element, and a global is slow to look up in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    transform: {
      '/(lib/module|@noble)/.+\\.js$':
        '<rootDir>/test/support/jest/esModuleTransformer.cjs',
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
      '/lib/commonjs/.+\\.js$',
    ],
  };
}

module.exports = {
  // The default on a two-core machine is one worker.
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    // Tests that do not depend on the platform run once, in this project.
    createProject('ios', [
      '**/test/{unit,flows}/**/*.test.js',
      '!**/*.android.test.js',
    ]),
    createProject('android', [
      '**/test/{unit,flows}/**/*.{android,platforms}.test.js',
      '**/test/flows/acceptance/**/*.test.js',
    ]),
  ],
};
