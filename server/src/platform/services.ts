import { Server } from 'socket.io';
import type { Clock } from './clock';
import { openDatabaseToServe } from './database/open';
import type { Db } from './database/tables';
import { type Log, createLog } from './log';
import { type Mailer, createMailer } from './mail';
import { photoStoreOf } from './photos/open';
import type { PhotoStore } from './photos/store';
import { type Cached, readCache } from './read-cache';
import type { Settings } from './settings';

/** Everything outside the process that a feature may use. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Db;
  cacheAt(nowMs: number): Cached;
  photos: PhotoStore;
  mailer: Mailer | null;
  io: Server;
}

export async function openServices(settings: Settings, clock: Clock): Promise<Services> {
  const log = createLog(settings);
  return {
    settings,
    clock,
    log,
    db: await openDatabaseToServe(settings, log),
    cacheAt: readCache(settings.CACHED_READS),
    photos: photoStoreOf(settings),
    mailer: createMailer(settings),
    io: new Server({ serveClient: false, cors: settings.CORS_ORIGIN && { origin: settings.CORS_ORIGIN } }),
  };
}
