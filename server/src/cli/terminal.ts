import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { openDatabase } from '../platform/database/open';
import { SQLITE_FILE } from '../platform/database/sqlite';
import type { Db } from '../platform/database/tables';
import { createLog } from '../platform/log';
import { readSettings } from '../platform/settings';

const SHORT_ID_LENGTH = 8;
// What could move the cursor, recolour the terminal, start a line or reverse the text after it.
const CONTROLS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

function harmless(line: string): string {
  return line.replace(CONTROLS, (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function print(lines: string[]): void {
  process.stdout.write(`${lines.map(harmless).join('\n')}\n`);
}

/** Runs an operator's command on the server's database, and prints the lines that it returns. */
export async function operate(command: (db: Db) => Promise<string[]>): Promise<void> {
  const settings = readSettings(process.env);
  // Opening would create an empty database, and the command would seem to work while the server saw nothing.
  if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, SQLITE_FILE))) {
    throw new Error(
      `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server, or start the server once.`,
    );
  }
  const db = await openDatabase(settings, createLog(settings));
  print(await command(db).finally(() => db.destroy()));
}

/** Makes a schema the parser of an argument or option. */
export function parsedBy<Value>(schema: z.ZodType<Value>): (typed: string) => Value {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
    return result.data;
  };
}

/** The last column is left unpadded, so it suits the longest text. */
export function columns(rows: string[][]): string[] {
  const cells = rows.map((row) => row.map(harmless));
  const widths = (cells[0] ?? []).map((_, column) =>
    Math.max(...cells.map((row) => row[column]?.length ?? 0)),
  );
  return cells.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

export const shortId = (id: string): string => id.slice(0, SHORT_ID_LENGTH);

export const inUtc = (instant: string): string =>
  `${instant.slice(0, 'YYYY-MM-DDTHH:mm'.length).replace('T', ' ')} UTC`;

export function onlyMatch<Row extends { id: string }>(matches: Row[], noun: string, typed: string): Row {
  const [match] = matches;
  if (!match) throw new Error(`No ${noun} matches "${typed}". See them with: ${noun}s list`);
  if (matches.length > 1)
    throw new Error(
      `Several ${noun}s match "${typed}". Give one of these ids: ${matches.map(({ id }) => id).join(', ')}`,
    );
  return match;
}
