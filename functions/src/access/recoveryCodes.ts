import {randomInt, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import {RECOVERY, recoveryCode} from '../../../domain/access/signIn';

const slowHash = promisify<string, string, number, Buffer>(scrypt);

/** A code is short enough to type, so its hash is slow enough to make guessing from a leak useless. */
export const hashCode = async (uid: string, code: string): Promise<string> =>
  (await slowHash(recoveryCode.parse(code), uid, 32)).toString('hex');

const half = (): string =>
  Array.from(
    {length: RECOVERY.codeLength / 2},
    () => RECOVERY.alphabet[randomInt(RECOVERY.alphabet.length)],
  ).join('');

export async function newCodes(uid: string): Promise<{codes: string[]; hashes: string[]}> {
  const codes = Array.from({length: RECOVERY.codes}, () => `${half()}-${half()}`);
  return {codes, hashes: await Promise.all(codes.map(code => hashCode(uid, code)))};
}
