const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { checkReleaseSettings } = require('./scripts/releaseSettings');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: ['../node_modules', '../domain'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  server: {
    // A debug build would fetch each `import()` by its path, and a path outside app/ makes no URL.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
  transformer: {
    // Gradle and Xcode both make their release bundle through here.
    getTransformOptions(entryFiles, options, ...rest) {
      if (!options.dev && !process.env.BUNDLE_NOT_SHIPPED)
        checkReleaseSettings(require('./settings.json'));
      return defaults.transformer.getTransformOptions(
        entryFiles,
        options,
        ...rest,
      );
    },
  },
});
