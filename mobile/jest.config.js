const { readdirSync } = require('node:fs')

const UNTRANSFORMED =
  'react-native|@react-native|expo|@expo|standard-navigation|@sentry|@shopify|@gorhom|@tamagui|@reduxjs|immer|react-redux|yoga-layout|mediabunny'

// One for each library with native code. Where it has a seam below its JavaScript, that is used.
const STAND_INS = readdirSync(`${__dirname}/test/native`).map(
  (file) => `<rootDir>/test/native/${file}`
)

module.exports = {
  // The first test of a cold run waits for Babel to compile the app.
  testTimeout: 400_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The source, as Metro takes it: worklets cannot be made from the CommonJS build.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSFORMED})`,
      '/plugin/',
      '/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', ...STAND_INS],
  })),
}
