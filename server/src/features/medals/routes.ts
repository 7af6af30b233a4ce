import { MEDALS, type Medal } from '@fitness/core';
import type { Handlers } from '../../platform/http/handlers';
import { reading, transact } from '../../platform/transaction';
import { lockTrainee, readTrainee } from '../training/trainee';
import { awardMedals, readMedals } from './medals';

const isDue = ({ code, progress, earnedAt }: Medal): boolean => !earnedAt && progress === MEDALS[code].goal;

export const medalHandlers = {
  async listMedals({ userId }, services) {
    const medals = await readMedals(services.db, await readTrainee(reading(services), userId));
    if (!medals.some(isDue)) return { medals };

    // A week that a holiday covers extends the streak at midnight, hours before the Monday job.
    return transact(services, async (tx) => {
      const trainee = await lockTrainee(tx, userId);
      await awardMedals(tx, trainee);
      return { medals: await readMedals(tx.db, trainee) };
    });
  },
} satisfies Partial<Handlers>;
