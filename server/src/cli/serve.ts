import { createLog } from '../platform/log';
import { checkStore } from '../platform/photos/store';
import { photoStoreOf } from '../platform/photos/open';
import type { Settings } from '../platform/settings';
import { startServer } from '../server';

const STOP_TIMEOUT_MS = 20_000;

/** Returns the address that it listens at. */
export async function serve(settings: Settings): Promise<string> {
  const log = createLog(settings);
  await checkStore(photoStoreOf(settings), settings.S3_URL ? 'at S3_URL' : `in ${settings.DATA_DIR}`, log);
  const server = await startServer(settings);
  server.jobs.start();

  const stop = (): void => {
    setTimeout(() => {
      log.error('Stopped without waiting any longer for a request, a job or the database');
      process.exit(1);
    }, STOP_TIMEOUT_MS).unref();
    void server.stop();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);

  const lines = [`Fitness Accountability is running at ${settings.PUBLIC_URL ?? server.url}`];
  if (settings.DEMO_SIGN_IN) lines.push('Demo sign-in is on: any e-mail address works, with no code.');
  else if (!settings.SMTP_URL && settings.PUBLIC_URL)
    lines.push('SMTP_URL is not set, so issue each sign-in code with: accounts code <address>');
  else if (!settings.SMTP_URL) lines.push('SMTP_URL is not set, so sign-in codes are printed here.');
  process.stdout.write(`${lines.join('\n')}\n`);
  return server.url;
}
