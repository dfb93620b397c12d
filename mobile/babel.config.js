module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from Paper's index to single modules, so that unused components stay out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
