import { CODE_DIGITS } from '@adult-dating-chat/rules/limits';
import { addressSchema, verifyCodeSchema } from '@adult-dating-chat/rules/schemas/signIn';
import { HOUR, MINUTE } from '@adult-dating-chat/rules/time';
import { randomInt } from 'node:crypto';

import { normaliseAddress } from './addresses.js';
import * as codes from './codeQueries.js';
import { findOrCreateUser } from './sessionQueries.js';
import { openSession } from './sessions.js';
import { ownAccount } from '../members/ownAccount.js';
import { inTransaction } from '../platform/database/rows.js';
import { parse } from '../platform/parse.js';
import { Refusal } from '../platform/refusal.js';

const CODE_LIFETIME = 10 * MINUTE;
const ATTEMPT_WINDOW = HOUR;
const ATTEMPTS_FROM_ONE_NETWORK = 5;
const ATTEMPTS_FROM_ALL = 20;
const EXHAUSTED = { send: 'too_many_codes', wrong: 'too_many_tries' };

const hashesOf = ({ keyedHash }, address, network) => ({
  addressHash: keyedHash('address', address),
  networkHash: keyedHash('network', network),
});

async function refuseIfExhausted(trx, attempt, now) {
  await codes.lockAddress(trx, attempt.addressHash);
  const { fromHere, fromAll } = await codes.countAttempts(trx, attempt, now - ATTEMPT_WINDOW);
  if (fromHere >= ATTEMPTS_FROM_ONE_NETWORK || fromAll >= ATTEMPTS_FROM_ALL) {
    throw new Refusal(EXHAUSTED[attempt.kind]);
  }
}

export async function sendCode(services, body, network) {
  const { db, clock, codeSenders, keyedHash } = services;
  const { way, address } = normaliseAddress(parse(addressSchema, body));
  if (!codeSenders[way]) throw new Refusal(`${way}_sign_in_off`, { field: way });
  const hashes = hashesOf(services, address, network);
  const attempt = { ...hashes, kind: 'send' };
  const now = clock.now();

  const { id } = await inTransaction(db, async (trx) => {
    await refuseIfExhausted(trx, attempt, now);
    return codes.insertAttempt(trx, attempt, now);
  });

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  try {
    await codeSenders[way](address, code);
  } catch (cause) {
    await codes.deleteAttempt(db, id);
    throw new Refusal('code_not_sent', { cause });
  }
  const codeHash = keyedHash('code', address, code);
  await codes.saveCode(db, { ...hashes, codeHash, expiresAt: new Date(now + CODE_LIFETIME) });
}

export async function verifyCode(services, body, network) {
  const { code, ...typed } = parse(verifyCodeSchema, body);
  const { address } = normaliseAddress(typed);
  const attempt = { ...hashesOf(services, address, network), kind: 'wrong' };
  const { addressHash } = attempt;
  const codeHash = services.keyedHash('code', address, code);
  const now = services.clock.now();

  // A refusal is returned and not thrown, because throwing would roll back the count of wrong tries.
  const { refusal, token, id } = await inTransaction(services.db, async (trx) => {
    await refuseIfExhausted(trx, attempt, now);
    const sent = (await codes.findCodes(trx, addressHash)).find((row) => row.codeHash === codeHash);
    if (!(sent?.expiresAt > now)) {
      await codes.insertAttempt(trx, attempt, now);
      return { refusal: sent ? 'code_expired' : 'code_wrong' };
    }
    await codes.deleteCodes(trx, addressHash);
    const user = await findOrCreateUser(trx, { authId: address, addressHash, now });
    return { id: user.id, token: await openSession(trx, user.id, now) };
  });

  if (refusal) throw new Refusal(refusal, { field: 'code' });
  return { token, ...(await ownAccount(services, id)) };
}

export const forgetSignInTraces = ({ db, clock }) =>
  codes.deleteSignInTraces(db, clock.now() - ATTEMPT_WINDOW);
