import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Without its Babel plugin, Reanimated draws the first frame and never moves. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\/app\/src\/.*\.tsx?$/, code: 'react-native-reanimated' },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code;
      },
    },
  };
}
