import type { Db, Tables } from '../../platform/database/tables';
import { sha256 } from '../../platform/hashing';
import { secretNamed } from '../../platform/secrets';

type Secret = Tables['secrets'];

/** The secret that the server makes when none is set. */
const GENERATED = 'contacts';
/** What a backup holds in its place. */
const FINGERPRINT = 'contacts-fingerprint';

const valueOf = (secrets: Secret[], wanted: string): string | undefined =>
  secrets.find(({ name }) => name === wanted)?.value;

/** The app's salt is public, so stored hashes are keyed with this: without it they cannot be tried against numbers. */
export async function contactSecretOf(db: Db, setting: string | undefined): Promise<string> {
  return setting || secretNamed(db, GENERATED);
}

export function secretsForBackup(secrets: Secret[], setting: string | undefined): Secret[] {
  const secret = setting ?? valueOf(secrets, GENERATED);
  const others = secrets.filter(({ name }) => name !== GENERATED && name !== FINGERPRINT);
  return secret ? [...others, { name: FINGERPRINT, value: sha256(secret) }] : others;
}

/** Whether a backup's hashes can be matched after a restore. One made by release 0.1 has no fingerprint. */
export function hasSecretOfBackup(secrets: Secret[], setting: string | undefined): boolean {
  const secret = setting ?? valueOf(secrets, GENERATED);
  const fingerprint = valueOf(secrets, FINGERPRINT);
  return secret !== undefined && (!fingerprint || fingerprint === sha256(secret));
}
