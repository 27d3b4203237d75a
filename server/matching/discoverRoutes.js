import { DECK_SIZE, MAX_EXCLUDED_IDS } from '@adult-dating-chat/rules/limits';
import { isUuid, uuid, wholeNumber } from '@adult-dating-chat/rules/schemas/fields';
import { swipeSchema } from '@adult-dating-chat/rules/schemas/matching';
import { mixed, object } from 'yup';

import { startBoost } from './boost.js';
import { countCandidates, dealDeck } from './discover.js';
import { listLikes } from './likes.js';
import { swipe, undoPass } from './swipes.js';
import { viewerBySession } from './viewer.js';
import { parse } from '../platform/parse.js';

const listIn = (typed = '') =>
  String(typed)
    .toLowerCase()
    .match(/[^,\s]+/g) ?? [];

const areHeldIds = (ids) => ids.length <= MAX_EXCLUDED_IDS && ids.every(isUuid);

const deckSchema = object({
  limit: wholeNumber(DECK_SIZE)
    .transform((value, typed) => (typed === '' ? undefined : value))
    .default(DECK_SIZE.usual),
  exclude: mixed()
    .transform((typed) => listIn(typed))
    .default([])
    .test('ids', areHeldIds),
});

// A wrong list is refused later, so that a caller with no session hears of that first.
function findViewer(services, session, { query }) {
  const ids = listIn(query.exclude);
  return viewerBySession(services, session, areHeldIds(ids) ? ids : []);
}

const undoSchema = object({ id: uuid() });

export async function discoverRoutes(app, services) {
  const asViewer = { config: { findMember: findViewer } };
  app.get('/discover', asViewer, ({ member, query }) =>
    dealDeck(services, member, parse(deckSchema, query))
  );
  app.post('/discover/count', asViewer, ({ member, body }) =>
    countCandidates(services, member, body)
  );
  app.post('/swipes', ({ member, body }) => swipe(services, member, parse(swipeSchema, body)));
  app.post('/swipes/undo', ({ member, body }) =>
    undoPass(services, member, parse(undoSchema, body).id)
  );
  app.get('/likes', ({ member, query }) => listLikes(services, member, query));
  app.post('/boost', ({ member }) => startBoost(services, member));
}
