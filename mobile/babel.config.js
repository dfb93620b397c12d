module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports from Paper's index to single modules, so that unused components stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest cannot run `import()` in CommonJS modules.
    test: { plugins: ['dynamic-import-node'] },
  },
};
