import { uuid } from '@adult-dating-chat/rules/schemas/fields';
import { object } from 'yup';

import { deleteBlock, findBlockPage, insertBlock } from './blockQueries.js';
import { lockSubject } from './subjects.js';
import { endMatchOfPair } from '../matching/matchQueries.js';
import { announceEnded } from '../matching/matches.js';
import { inTransaction } from '../platform/database/rows.js';
import { toPage } from '../platform/paging.js';
import { parse } from '../platform/parse.js';

const blockSchema = object({ userId: uuid() });

export async function block(services, member, body) {
  const { userId } = parse(blockSchema, body);
  const now = services.clock.now();
  const ended = await inTransaction(services.db, async (trx) => {
    const { subject, accounts } = await lockSubject(trx, member, userId);
    await insertBlock(trx, member.id, subject, now);
    const matches = [];
    for (const { id } of accounts) matches.push(...(await endMatchOfPair(trx, member.id, id, now)));
    return matches;
  });
  announceEnded(services, ended);
}

export const unblock = ({ db }, member, userId) => deleteBlock(db, member.id, userId);

export async function listBlocks({ db }, member, cursor) {
  const fetched = await findBlockPage(db, member.id, cursor);
  const { rows, next } = toPage(fetched, (row) => [row.createdAt, row.id]);
  // Once the account is wiped, the block's own id is the handle for lifting it.
  const blocks = rows.map(({ id, blockedId, displayName, createdAt }) => ({
    userId: blockedId ?? id,
    displayName,
    createdAt,
  }));
  return { blocks, next };
}
