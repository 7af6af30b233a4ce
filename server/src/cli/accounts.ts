import { LONG_CODE, emailField } from '@fitness/core';
import { Command } from 'commander';
import { issueCodes } from '../features/account/sign-in-codes';
import { isoOf, systemClock } from '../platform/clock';
import type { Db, Tables } from '../platform/database/tables';
import { readSettings } from '../platform/settings';
import { columns, inUtc, onlyMatch, operate, parsedBy, shortId } from './terminal';

const ACCOUNT_COLUMNS = ['id', 'email', 'displayName', 'createdAtMs'] as const;
const ACCOUNT_HELP = 'its e-mail address, its id, or the start of its id';

type Account = Pick<Tables['users'], (typeof ACCOUNT_COLUMNS)[number]>;

const named = ({ displayName, email }: Account): string => `${displayName} <${email ?? 'no e-mail address'}>`;

async function findAccount(db: Db, typed: string): Promise<Account> {
  const text = typed.trim().toLowerCase();
  const matches = await db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where((row) => (/^[\da-f-]+$/.test(text) ? row('id', 'like', `${text}%`) : row('email', '=', text)))
    .execute();
  return onlyMatch(matches, 'account', typed);
}

async function list(db: Db): Promise<string[]> {
  const accounts = await db.selectFrom('users').select(ACCOUNT_COLUMNS).orderBy('createdAtMs').execute();
  if (accounts.length === 0) return ['No accounts.'];
  const rows = accounts.map(({ id, createdAtMs, email, displayName }) => [
    shortId(id),
    inUtc(isoOf(createdAtMs)),
    email ?? '-',
    displayName,
  ]);
  return columns([['ID', 'JOINED', 'ADDRESS', 'NAME'], ...rows]);
}

async function needsInvitation(db: Db, email: string): Promise<boolean> {
  if (readSettings(process.env).SIGN_UP === 'open') return false;
  const anyone = db.selectFrom('users').select('id').limit(1);
  return !!(await anyone.executeTakeFirst()) && !(await anyone.where('email', '=', email).executeTakeFirst());
}

async function issueCode(db: Db, email: string): Promise<string[]> {
  const { long } = await issueCodes({ db, nowMs: systemClock.nowMs() }, email, { withShort: false });
  const lines = [`Sign-in code for ${email}: ${long}`, `It works once, for ${LONG_CODE.minutes} minutes.`];
  if (await needsInvitation(db, email))
    lines.push('That address has no account, so it also needs an invite link or a group code.');
  return lines;
}

async function changeAddress(db: Db, typed: string, email: string): Promise<string[]> {
  const account = await findAccount(db, typed);
  const holder = await db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
  if (holder) throw new Error(`${named(holder)} already has that address.`);
  await db.updateTable('users').set({ email }).where('id', '=', account.id).execute();
  return [`${named(account)} now signs in as ${email}.`];
}

async function remove(db: Db, typed: string, confirmed: boolean): Promise<string[]> {
  const account = await findAccount(db, typed);
  if (!confirmed) throw new Error(`This erases ${named(account)} for good. To go ahead, add --yes.`);

  // Loaded late, so that the other commands start without the whole server.
  const { openServices } = await import('../platform/services');
  const { deleteAccount } = await import('../features/account/deletion');
  const services = await openServices(readSettings(process.env), systemClock);
  await deleteAccount(services, account.id, 'operator').finally(() => services.db.destroy());
  return [`Removed ${named(account)}.`];
}

export const accountsCommand = new Command('accounts').description('list and manage accounts');

accountsCommand
  .command('list', { isDefault: true })
  .description('list every account, oldest first (the default)')
  .action(() => operate(list));

accountsCommand
  .command('code')
  .description('issue a sign-in code, to pass on yourself')
  .argument('<address>', 'the e-mail address that it signs in', parsedBy(emailField))
  .action((email: string) => operate((db) => issueCode(db, email)));

accountsCommand
  .command('set-email')
  .description('change the address that an account signs in with')
  .argument('<account>', ACCOUNT_HELP)
  .argument('<address>', 'the new e-mail address', parsedBy(emailField))
  .action((typed: string, email: string) => operate((db) => changeAddress(db, typed, email)));

accountsCommand
  .command('remove')
  .description('erase an account, as if its user had deleted it')
  .argument('<account>', ACCOUNT_HELP)
  .option('--yes', 'go ahead; without it, the account is only named', false)
  .action((typed: string, { yes }: { yes: boolean }) => operate((db) => remove(db, typed, yes)));
