module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['inline-import', { extensions: ['.sql'] }],
    'react-native-worklets/plugin',
  ],
  env: {
    // Leaves the unused Paper components out of a release bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
