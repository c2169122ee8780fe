// npm runs `prepare` to pack and to install from a git address, which need the builds.
// It also runs it for `npm ci` and `npx` in a checkout, which runs from source and needs none.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isPacking = command === 'pack' || command === 'publish';

// npm prepares a git clone by installing it, and hands --global on to that inner install,
// which leaves the command as a link to a clone that npm then deletes.
if (
  process.env._PACOTE_NO_PREPARE_ &&
  process.env.npm_config_global === 'true'
) {
  console.error(
    'npm cannot install this package globally from git. Run: npm install --global "$(npm pack GIT_ADDRESS)"',
  );
  process.exit(1);
}

if (isPacking || project !== process.cwd()) {
  // An outer npm's settings, such as --global or --dry-run, are not meant for the build.
  const env = { ...process.env, npm_config_global: 'false' };
  delete env.npm_config_dry_run;
  // Standard output belongs to `npm pack`, which prints the tarball's name there.
  execSync('node scripts/install.js && npm run build', {
    env,
    stdio: ['ignore', 2, 2],
  });
}
