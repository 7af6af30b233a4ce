import type { Settings } from '../platform/settings';
import { startServer } from '../server';

export async function serve(settings: Settings): Promise<void> {
  const server = await startServer(settings);
  server.jobs.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());

  const lines = [`Fitness Accountability is running at ${settings.PUBLIC_URL ?? server.url}`];
  if (settings.DEMO_SIGN_IN) lines.push('Demo sign-in is on: any e-mail address works, with no code.');
  else if (!settings.SMTP_URL) lines.push('SMTP_URL is not set, so sign-in codes are printed here.');
  process.stdout.write(`${lines.join('\n')}\n`);
}
