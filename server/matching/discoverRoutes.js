import { DECK_SIZE, MAX_EXCLUDED_IDS } from '@adult-dating-chat/rules/limits';
import { isUuid, uuid, wholeNumber } from '@adult-dating-chat/rules/schemas/fields';
import { swipeSchema } from '@adult-dating-chat/rules/schemas/matching';
import { mixed, object } from 'yup';

import { startBoost } from './boost.js';
import { countCandidates, dealDeck } from './discover.js';
import { listLikes } from './likes.js';
import { swipe, undoPass } from './swipes.js';
import { parse } from '../platform/parse.js';

const deckSchema = object({
  limit: wholeNumber(DECK_SIZE)
    .transform((value, typed) => (typed === '' ? undefined : value))
    .default(DECK_SIZE.usual),
  exclude: mixed()
    .transform(
      (typed) =>
        String(typed)
          .toLowerCase()
          .match(/[^,\s]+/g) ?? []
    )
    .default([])
    .test('ids', (ids) => ids.length <= MAX_EXCLUDED_IDS && ids.every(isUuid)),
});

const undoSchema = object({ id: uuid() });

export async function discoverRoutes(app, services) {
  app.get('/discover', ({ member, query }) => dealDeck(services, member, parse(deckSchema, query)));
  app.post('/discover/count', ({ member, body }) => countCandidates(services, member, body));
  app.post('/swipes', ({ member, body }) => swipe(services, member, parse(swipeSchema, body)));
  app.post('/swipes/undo', ({ member, body }) =>
    undoPass(services, member, parse(undoSchema, body).id)
  );
  app.get('/likes', ({ member, query }) => listLikes(services, member, query));
  app.post('/boost', ({ member }) => startBoost(services, member));
}
