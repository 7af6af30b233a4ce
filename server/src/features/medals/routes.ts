import { MEDALS, type Medal } from '@fitness/core';
import type { Handlers } from '../../platform/http/handlers';
import { readContext, transact } from '../../platform/transaction';
import { lockUser, readUser } from '../../domain/training/users';
import { awardMedals, readMedals } from './medals';

const isDue = ({ code, progress, earnedAt }: Medal): boolean => !earnedAt && progress === MEDALS[code].goal;

export const medalHandlers = {
  async listMedals({ userId }, services) {
    const medals = await readMedals(services.db, await readUser(readContext(services), userId));
    if (!medals.some(isDue)) return { medals };

    // A week that a holiday covers extends the streak at midnight, hours before the Monday job.
    return transact(services, async (tx) => {
      const user = await lockUser(tx, userId);
      await awardMedals(tx, user);
      return { medals: await readMedals(tx.db, user) };
    });
  },
} satisfies Partial<Handlers>;
