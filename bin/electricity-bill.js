#!/usr/bin/env node
// A checkout runs its current source. The package ships the bundle instead.
import { existsSync } from 'node:fs';

if (existsSync(new URL('main.ts', import.meta.url))) {
  const { register } = await import('tsx/esm/api');
  // Otherwise tsx would obey the tsconfig of whatever folder the command runs in.
  register({ tsconfig: false });
  await import('./main.ts');
} else {
  await import('../dist/main.js');
}
