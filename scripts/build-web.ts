import { resolve } from 'node:path';
import { buildWeb } from './lib/build-web';
import { BUILT_WEB_DIR } from './lib/paths';
import { runScript } from './lib/run';

const [folder = BUILT_WEB_DIR] = process.argv.slice(2);

await runScript(() => buildWeb(resolve(folder)));
