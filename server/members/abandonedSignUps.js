import { DAY } from '@adult-dating-chat/rules/time';

import { findUnfinishedAccounts } from './memberQueries.js';
import { roleOf } from './ownAccount.js';
import { eraseUnfinishedAccount } from './profileOperations.js';

export async function eraseAbandonedSignUps(services) {
  for (const account of await findUnfinishedAccounts(services.db, services.clock.now() - DAY)) {
    if (roleOf(services, account) === 'member') await eraseUnfinishedAccount(services, account.id);
  }
}
