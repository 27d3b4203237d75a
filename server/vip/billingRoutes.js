import { choice, uuid } from '@adult-dating-chat/rules/schemas/fields';
import { randomUUID } from 'node:crypto';
import { object, string } from 'yup';

import { currentEntitlement, purchase, restore } from './billing.js';
import { storeFor } from './stores.js';
import { parse } from '../platform/parse.js';

const orderSchema = object({
  planId: string().required(),
  purchaseId: uuid().default(() => randomUUID()),
  source: choice(['app_store', 'play_store']).default('app_store'),
  outcome: choice(['approve', 'refuse']).default('approve'),
});

export async function billingRoutes(app, services) {
  app.get('/billing/plans', async () => ({ plans: storeFor(services.settings).plans }));
  app.get('/billing/entitlement', ({ member }) => currentEntitlement(services, member));
  app.post('/billing/purchase', ({ member, body }) =>
    purchase(services, member, parse(orderSchema, body))
  );
  app.post('/billing/restore', ({ member }) => restore(services, member));
}
