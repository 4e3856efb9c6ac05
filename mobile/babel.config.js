module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the parts of Paper that the app doesn't import.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
