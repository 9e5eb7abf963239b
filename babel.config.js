module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and the FormatJS polyfills use syntax that the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
