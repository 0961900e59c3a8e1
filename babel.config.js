module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest runs CommonJS, where `import()` has to become a `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
