// Makes the release bundles for both phones and compiles them as their builds do.
// It catches imports and syntax that only the browser accepts, and needs no phone SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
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
const run = (program, args) =>
  execFileSync(program, args, { stdio: 'inherit' });

for (const platform of ['android', 'ios']) {
  const folder = join('build', platform);
  const bundle = join(folder, 'index.bundle');
  const bytecode = join(folder, 'index.hbc');
  mkdirSync(folder, { recursive: true });
  run(process.execPath, [
    cli,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${folder}`,
  ]);
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  console.log(`${bytecode}: ${Math.round(statSync(bytecode).size / 1024)} kB`);
}
