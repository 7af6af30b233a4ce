import { buildServer } from './lib/build-server';
import { buildWeb } from './lib/build-web';
import { BUILT_WEB_DIR } from './lib/paths';
import { runScript } from './lib/run';

await runScript(async () => {
  await buildServer();
  await buildWeb(BUILT_WEB_DIR);
});
