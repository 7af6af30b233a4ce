import { cp, mkdir, readFile, readdir, symlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { startBuiltServer } from '../scripts/lib/server-process';
import manifest from '../package.json';
import { ROOT_DIR } from '../scripts/lib/paths';
import { Person } from '../server/src/testing';
import { storageForTest } from '../server/src/testing/vitest';
import { processForTest } from './support';

const MAX_GZIPPED_SCRIPT_BYTES = 1_000_000;

/** Packs the build as it is, and unpacks it where only the declared dependencies can be found. */
async function install(folder) {
  const source = join(folder, 'source');
  for (const name of ['dist', 'deploy', 'docs', '.gitignore'])
    await cp(join(ROOT_DIR, name), join(source, name), { recursive: true });
  // npm 10 would build again, even when told to ignore scripts.
  await writeFile(join(source, 'package.json'), JSON.stringify({ ...manifest, scripts: {} }));
  const { stdout: archive } = await execa({ cwd: source })`npm pack --offline --silent`;
  await execa({ cwd: folder })`tar -xzf ${join('source', archive)}`;

  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(folder, 'node_modules', name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(join(ROOT_DIR, 'node_modules', name), link, 'junction');
  }
  return join(folder, 'package');
}

test('the package serves the API and the web app with only its declared dependencies', async () => {
  const installed = await install((await storageForTest('')).DATA_DIR);
  expect(await readdir(join(installed, 'deploy'))).toEqual(['Caddyfile', 'fitness.service']);
  const executable = join(installed, manifest.bin['fitness-accountability']);
  expect(await readFile(executable, 'utf8')).toMatch(/^#!\/usr\/bin\/env node\n/);
  const server = await startBuiltServer(await storageForTest(''), [], executable);
  onTestFinished(server.crash);
  const get = (path) => fetch(server.url + path, { headers: { 'accept-encoding': 'gzip' } });

  expect((await get('/api/v1/health')).status).toBe(204);
  expect(await (await get('/api/docs')).text()).toContain('swagger-ui');
  expect(await (await Person.signIn(server)).checkIn()).toMatchObject({ counted: true });

  const page = await get('/');
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const [, mainScript] = /<script src="(\/_expo\/[^"]+)"/.exec(await page.text());
  const scripts = (await readdir(join(installed, 'dist/web'), { recursive: true }))
    .map((file) => `/${file.replaceAll('\\', '/')}`)
    .filter((path) => /^\/_expo\/.*\.js$/.test(path));
  expect(scripts).toContain(mainScript);

  let gzippedBytes = 0;
  for (const path of scripts) {
    const response = await get(path);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': 'gzip',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': 'max-age=31536000, immutable',
    });
    expect(await response.text()).toBe(await readFile(join(installed, 'dist/web', path), 'utf8'));
    gzippedBytes += Number(response.headers.get('content-length') ?? Infinity);
  }
  expect(gzippedBytes).toBeLessThan(MAX_GZIPPED_SCRIPT_BYTES);
});

test.runIf(process.env.TEST_S3_URL)(
  'a wrong key or bucket stops the server at its start, with the reason',
  async () => {
    const { origin, pathname, username, password } = new URL(process.env.TEST_S3_URL);
    const right = {
      ...(await storageForTest('')),
      S3_URL: origin + pathname,
      S3_ACCESS_KEY_ID: username,
      S3_SECRET_ACCESS_KEY: password,
    };
    const refused = (mistake, answer) =>
      expect(processForTest({ ...right, ...mistake })).rejects.toThrow(
        `Could not keep photos at S3_URL: The photo store answered ${answer}`,
      );
    await Promise.all([
      refused({ S3_SECRET_ACCESS_KEY: 'mistyped' }, '403'),
      refused({ S3_URL: `${origin}/mistyped` }, '404 NoSuchBucket'),
    ]);
  },
);
