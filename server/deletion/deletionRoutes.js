import { deleteAccount } from './deleteAccount.js';
import { noContent } from '../platform/httpServer.js';

export async function deletionRoutes(app, services) {
  app.delete(
    '/me',
    { config: { access: 'anySession' } },
    noContent(({ member }) => deleteAccount(services, member))
  );
}
