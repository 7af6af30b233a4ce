import { handlers, jobs } from './features';
import { authenticate } from './features/account/logins';
import { MailSender } from './features/mail/sender';
import { serveUnsubscribing } from './features/mail/unsubscribing';
import { type Clock, systemClock } from './platform/clock';
import { joinCluster } from './platform/cluster';
import { createHttpApp } from './platform/http/app';
import { JobRunner } from './platform/jobs';
import { perMinuteLimiter } from './platform/rate-limits';
import { type Services, openServices } from './platform/services';
import type { Settings } from './platform/settings';
import { readContext } from './platform/transaction';
import { recordSignOfLife, recordStart } from './platform/uptime';

export interface RunningServer {
  url: string;
  services: Services;
  /** Not started, so that tests and the demo can decide when jobs run. */
  jobs: JobRunner;
  /** Woken after each pass of the jobs. */
  mail: MailSender;
  stop(): Promise<void>;
}

/** Migrates the database and listens. */
export async function startServer(settings: Settings, clock: Clock = systemClock): Promise<RunningServer> {
  const services = await openServices(settings, clock);
  const { DATABASE_URL } = settings;
  const leaveCluster = DATABASE_URL ? await joinCluster(services.io, DATABASE_URL, services.log) : undefined;
  const countRequest = perMinuteLimiter(settings.RATE_LIMIT_PER_MINUTE, clock);
  const app = await createHttpApp(services, {
    handlers,
    authenticate,
    countRequest,
    servePages: serveUnsubscribing,
    disabled: settings.DEMO_SIGN_IN ? [] : ['signInAsDemo'],
  });
  const mail = new MailSender(services);
  const runner = new JobRunner(services, jobs, () => mail.wake());
  const close = async (lastWrite?: Promise<void>): Promise<void> => {
    await Promise.all([runner.stop(), mail.stop(), app.close(), lastWrite]);
    await Promise.all([leaveCluster?.(), services.db.destroy()]);
  };

  try {
    const url = await app.listen({ port: settings.PORT, host: settings.HOST });
    // Only now, since a process that keeps failing to listen ends no outage.
    await recordStart(readContext(services)).catch((err: unknown) =>
      services.log.error({ err }, 'Could not record the start'),
    );
    // If the database does not take it, the last minute's sign of life stands.
    const stop = (): Promise<void> => close(recordSignOfLife(readContext(services)).catch(() => undefined));
    return { url, services, jobs: runner, mail, stop };
  } catch (error) {
    await close();
    throw error;
  }
}
