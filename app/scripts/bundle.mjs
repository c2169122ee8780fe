// Makes the release bundles for both phones and compiles them as their builds do.
// It catches imports and syntax that only the browser accepts, and needs no phone SDK.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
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

async function run(program, args) {
  // These bundles are thrown away, so they need no backend's address.
  const env = { ...process.env, BUNDLE_NOT_SHIPPED: 'true' };
  const [code] = await once(
    spawn(program, args, { stdio: 'inherit', env }),
    'exit',
  );
  if (code !== 0) process.exit(1);
}

async function bundle(platform) {
  const folder = join('build', platform);
  const script = join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });
  await run(process.execPath, [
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

async function compile(script) {
  const bytecode = join(dirname(script), 'index.hbc');
  await run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  console.log(`${bytecode}: ${Math.round(statSync(bytecode).size / 1024)} kB`);
}

// Metro fills every core and hermesc only one, so one phone compiles while the other is bundled.
await Promise.all([
  compile(await bundle('android')),
  bundle('ios').then(compile),
]);
