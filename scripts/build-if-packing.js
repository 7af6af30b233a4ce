// npm runs `prepare` to pack this folder, also for an install from a git URL, and after every install in a checkout.
// Plain JavaScript with no dependencies, because a fresh clone can be packed before anything is installed.
import { spawnSync } from 'node:child_process';

// Only packing sets this. The build may install, so it must not pass it on, nor a dry run of `npm pack`.
const { npm_package_resolved: packedFolder, npm_config_dry_run: _dryRun, ...env } = process.env;

if (packedFolder) {
  // `npm pack` keeps its standard output for the package's name.
  const stdio = ['ignore', process.stderr, process.stderr];
  process.exitCode = spawnSync('npm run build', { shell: true, env, stdio }).status ?? 1;
}
