// npm runs `prepare` to pack and to install from a git address, which need the builds.
// It also runs it for `npm ci` and `npx` in a checkout, which runs from source and needs none.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isPacking = command === 'pack' || command === 'publish';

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
