import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import type { Selectable } from 'kysely';
import { isoOf } from '../platform/clock';
import type { Db, Tables } from '../platform/database/tables';
import { typedCount } from './fields';
import { columns, inUtc, onlyMatch, operate, parsedBy, shortId } from './terminal';

const LISTED_BY_DEFAULT = 50;
const EXCERPT_CHARACTERS = 60;

type Ticket = Selectable<Tables['tickets']> & {
  name: string;
  email: string | null;
  aboutName: string | null;
  aboutEmail: string | null;
};

/** Newest first. */
function readTickets(db: Db, idStart: string, limit: number): Promise<Ticket[]> {
  return db
    .selectFrom('tickets')
    .innerJoin('users as sender', 'sender.id', 'userId')
    .leftJoin('users as about', 'about.id', 'aboutUserId')
    .selectAll('tickets')
    .select([
      'sender.displayName as name',
      'sender.email',
      'about.displayName as aboutName',
      'about.email as aboutEmail',
    ])
    .where('tickets.id', 'like', `${idStart}%`)
    .orderBy('tickets.createdAtMs', 'desc')
    .limit(limit)
    .execute();
}

const kindOf = ({ aboutUserId, aboutDeletedUser }: Ticket): string =>
  aboutUserId || aboutDeletedUser ? 'report' : 'message';

function excerptOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, EXCERPT_CHARACTERS).join('') + (characters.length > EXCERPT_CHARACTERS ? '…' : '')
  );
}

async function list(db: Db, limit: number): Promise<string[]> {
  const tickets = await readTickets(db, '', limit + 1);
  if (tickets.length === 0) return ['No tickets.'];
  const rows = tickets
    .slice(0, limit)
    .map((ticket) => [
      shortId(ticket.id),
      inUtc(isoOf(ticket.createdAtMs)),
      kindOf(ticket),
      ticket.name,
      excerptOf(ticket.text),
    ]);
  const more = tickets.length > limit ? ['There are older tickets. Raise --limit to list them.'] : [];
  return [...columns([['ID', 'SENT', 'KIND', 'FROM', 'TEXT'], ...rows]), ...more];
}

async function findTicket(db: Db, typed: string): Promise<Ticket> {
  const idStart = typed.trim().toLowerCase();
  const matches = /^[\da-f-]+$/.test(idStart) ? await readTickets(db, idStart, LISTED_BY_DEFAULT) : [];
  return onlyMatch(matches, 'ticket', typed);
}

async function savePhoto(db: Db, typed: string, path: string): Promise<string[]> {
  const { photo } = await findTicket(db, typed);
  if (!photo) throw new Error('That ticket has no photo.');
  await writeFile(path, photo, { encoding: 'base64', flag: 'wx', mode: 0o600 });
  return [`Saved ${path}.`];
}

async function read(db: Db, typed: string): Promise<string[]> {
  const ticket = await findTicket(db, typed);
  const person = (name: string | null, email: string | null, id: string): string =>
    `${name} <${email ?? 'no e-mail address'}> ${id}`;
  const details = Object.entries(JSON.parse(ticket.diagnostics) as Record<string, unknown>)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => [`  ${name}`, String(value)]);

  return [
    ...columns([
      ['Ticket', `${ticket.id} (${kindOf(ticket)})`],
      ['Sent', inUtc(isoOf(ticket.createdAtMs))],
      ['From', person(ticket.name, ticket.email, ticket.userId)],
      ...(ticket.aboutUserId
        ? [['About', person(ticket.aboutName, ticket.aboutEmail, ticket.aboutUserId)]]
        : []),
      ...(ticket.aboutDeletedUser ? [['About', 'an account that has since been deleted']] : []),
      ...(ticket.photo ? [['Photo', `save it with: tickets photo ${shortId(ticket.id)} <file>`]] : []),
    ]),
    '',
    // Quoted, so that no line of theirs can pass for one of these headings.
    ...ticket.text.split(/\r?\n/).map((line) => `> ${line}`),
    ...(details.length > 0
      ? ['', ticket.aboutUserId ? 'Copied from the chat' : 'Diagnostics', ...columns(details)]
      : []),
  ];
}

export const ticketsCommand = new Command('tickets').description("read users' messages and reports");

ticketsCommand
  .command('list', { isDefault: true })
  .description('list the newest tickets (the default)')
  .option('--limit <n>', 'how many', parsedBy(typedCount('The limit')), LISTED_BY_DEFAULT)
  .showHelpAfterError('To read one ticket: tickets read <id>')
  .action(({ limit }: { limit: number }) => operate((db) => list(db, limit)));

ticketsCommand
  .command('read')
  .description('print a ticket, with its diagnostics or the reported message')
  .argument('<id>', 'its id, or the start of it')
  .action((typed: string) => operate((db) => read(db, typed)));

ticketsCommand
  .command('photo')
  .description('save the copy of a reported photo')
  .argument('<id>', "the report's id, or the start of it")
  .argument('<file>', 'a new JPEG file')
  .action((typed: string, path: string) => operate((db) => savePhoto(db, typed, path)));
