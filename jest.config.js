const esModules = ['@noble', 'jose'];
const phoneModules = [
  ...esModules,
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@?firebase',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];
const allBut = packages => [`node_modules/(?!(${packages.join('|')})/)`];

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: allBut(esModules),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {...onNode, displayName: 'unit', roots: ['<rootDir>/test/unit']},
    {
      ...onNode,
      displayName: 'server',
      roots: ['<rootDir>/test/server'],
      setupFilesAfterEnv: ['<rootDir>/test/server/support/teardown.ts'],
    },
    {
      displayName: 'components',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test/components'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: allBut(phoneModules),
    },
  ],
};
