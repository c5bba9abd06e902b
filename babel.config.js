module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  // Leaves the unused Paper components out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
