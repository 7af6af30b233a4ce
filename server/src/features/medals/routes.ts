import type { Handlers } from '../../platform/http/handlers';
import { reading } from '../../platform/transaction';
import { readTrainee } from '../training/trainee';
import { readMedals } from './medals';

export const medalHandlers = {
  listMedals: async ({ userId }, services) => ({
    medals: await readMedals(services.db, await readTrainee(reading(services), userId)),
  }),
} satisfies Partial<Handlers>;
