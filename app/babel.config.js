module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Metro resolves `import()` itself; Jest needs it turned into `require`.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    // The worklets plugin must come last.
    'react-native-worklets/plugin',
  ],
});
