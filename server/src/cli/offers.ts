import { LIMITS, type Offer, addDays, instantField, requiredText } from '@fitness/core';
import { Command } from 'commander';
import { z } from 'zod';
import { addOffer, readOffers, removeOffer } from '../features/offers/offers';
import { isoOf, systemClock } from '../platform/clock';
import type { Db } from '../platform/database/tables';
import { typedDate } from './fields';
import { columns, inUtc, onlyMatch, operate, parsedBy, shortId } from './terminal';

const TEXT_CHARACTERS = 200;
const EXPIRY_MESSAGE =
  'Use a real date, year first, such as 2027-03-31, or a time such as 2027-03-31T18:00+02:00.';

type NewOffer = Pick<Offer, 'brand' | 'text' | 'code'> & { expires: number };

const expiryMs = z
  .union(
    [
      typedDate.transform((date) => Date.parse(addDays(date, 1)) - 1),
      z.string().trim().toUpperCase().pipe(instantField).transform(Date.parse),
    ],
    EXPIRY_MESSAGE,
  )
  .refine((atMs) => atMs > systemClock.nowMs(), 'That is in the past, so nobody would see the offer.');

const readAll = (db: Db): Promise<Offer[]> => readOffers(db, 0);

async function add(db: Db, { expires, ...offer }: NewOffer): Promise<string[]> {
  const id = await addOffer(db, { ...offer, expiresAtMs: expires });
  return [`Added offer ${shortId(id)} from ${offer.brand}, shown until ${inUtc(isoOf(expires))}.`];
}

async function list(db: Db): Promise<string[]> {
  const offers = await readAll(db);
  if (offers.length === 0) return ['No offers. Add one with: offers add'];
  const now = isoOf(systemClock.nowMs());
  return columns([
    ['ID', 'STATUS', 'EXPIRES', 'BRAND', 'CODE', 'TEXT'],
    ...offers.map(({ id, expiresAt, brand, code, text }) => [
      shortId(id),
      expiresAt > now ? 'shown' : 'expired',
      inUtc(expiresAt),
      brand,
      code,
      text,
    ]),
  ]);
}

async function remove(db: Db, typed: string): Promise<string[]> {
  const wanted = typed.trim().toLowerCase();
  // Only a listed or whole id, so that a mistyped code cannot remove an offer whose id starts the same way.
  const matches = (await readAll(db)).filter(({ id, code }) =>
    [id, shortId(id), code.toLowerCase()].includes(wanted),
  );
  const { id, brand } = onlyMatch(matches, 'offer', typed);
  await removeOffer(db, id);
  return [`Removed offer ${shortId(id)} from ${brand}.`];
}

export const offersCommand = new Command('offers').description('manage the offers in the Rewards tab');

offersCommand
  .command('add')
  .description('show a new offer to every user')
  .requiredOption(
    '--brand <name>',
    'who makes the offer',
    parsedBy(requiredText('The brand', LIMITS.nameCharacters)),
  )
  .requiredOption(
    '--text <text>',
    'what the discount is',
    parsedBy(requiredText('The text', TEXT_CHARACTERS)),
  )
  .requiredOption(
    '--code <code>',
    'what users copy',
    parsedBy(requiredText('The code', LIMITS.nameCharacters)),
  )
  .requiredOption(
    '--expires <date>',
    'its last day in UTC (2027-03-31), or a time with its offset',
    parsedBy(expiryMs),
  )
  .action((offer: NewOffer) => operate((db) => add(db, offer)));

offersCommand
  .command('list')
  .description('list all offers, expired ones too')
  .action(() => operate(list));

offersCommand
  .command('remove')
  .description('take an offer down')
  .argument('<offer>', 'its id, as listed, or its code')
  .action((typed: string) => operate((db) => remove(db, typed)));
