import { pausedSchema } from '@adult-dating-chat/rules/schemas/profile';
import { object, string } from 'yup';

import { loadCities, searchCities } from './cities.js';
import { deleteNotice, updateUser } from './memberQueries.js';
import { ownAccount } from './ownAccount.js';
import { saveLocation, savePreferences } from './placeOperations.js';
import { saveProfile } from './profileOperations.js';
import { noContent } from '../platform/httpServer.js';
import { parse, parseId } from '../platform/parse.js';

const citySearchSchema = object({ q: string().max(100).default('') });

const savePaused = ({ db }, member, body) => updateUser(db, member.id, parse(pausedSchema, body));

const EDITS = {
  '/me/profile': saveProfile,
  '/me/location': saveLocation,
  '/me/preferences': savePreferences,
  '/me/paused': savePaused,
};

export async function memberRoutes(app, services) {
  const config = { access: 'signedIn' };
  loadCities();

  app.get('/me', { config: { access: 'anySession' } }, ({ member }) =>
    ownAccount(services, member.id)
  );

  for (const [path, save] of Object.entries(EDITS)) {
    app.put(path, { config }, async ({ member, body }) => {
      await save(services, member, body);
      await services.afterEdit?.(services, member.id);
      return ownAccount(services, member.id);
    });
  }

  app.delete(
    '/me/notices/:id',
    { config },
    noContent(({ member, params }) => deleteNotice(services.db, member.id, parseId(params.id)))
  );

  app.get('/cities', { config }, async ({ query }) => ({
    cities: searchCities(parse(citySearchSchema, query).q),
  }));
}
