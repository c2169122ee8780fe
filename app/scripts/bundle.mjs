// Makes the release bundles for both phones and compiles them with Hermes.
// It catches imports and syntax that only the browser accepts, and needs no phone SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const { resolve } = createRequire(import.meta.url);
const folderOf = name => dirname(resolve(`${name}/package.json`));

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(
  folderOf('hermes-compiler'),
  'hermesc',
  HERMESC[process.platform],
);
const cli = join(folderOf('react-native'), 'cli.js');

// These bundles are thrown away, so they need no backend's address.
const env = { ...process.env, BUNDLE_NOT_SHIPPED: 'true' };
const run = (program, args) =>
  execFileSync(program, args, { stdio: 'inherit', env });

function bundle(platform) {
  const folder = join('build', platform);
  const script = join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });
  run(process.execPath, [
    cli,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--assets-dest=${folder}`,
  ]);
  return script;
}

function compile(script) {
  const bytecode = join(dirname(script), 'index.hbc');
  // Optimising takes five times as long, and finds no more errors.
  run(hermesc, ['-emit-binary', '-O0', '-w', '-out', bytecode, script]);
  console.log(`Compiled ${script}`);
}

for (const platform of ['android', 'ios']) compile(bundle(platform));
