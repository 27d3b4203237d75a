import {
  listMatches,
  listPastMatches,
  listUnseenMatches,
  markMatchSeen,
  showMatch,
  unmatch,
} from './matches.js';
import { noContent } from '../platform/httpServer.js';
import { newestFirstCursor } from '../platform/paging.js';
import { parseId } from '../platform/parse.js';

export async function matchRoutes(app, services) {
  const paged = (list) => (request) =>
    list(services, request.member, newestFirstCursor(request.query));
  const onOne = (act) => (request) =>
    act(services, request.member, parseId(request.params.id, 'match_not_found'));

  app.get('/matches', paged(listMatches));
  app.get('/matches/past', paged(listPastMatches));
  app.get('/matches/unseen', ({ member }) => listUnseenMatches(services, member));
  app.get('/matches/:id', onOne(showMatch));
  app.post('/matches/:id/seen', noContent(onOne(markMatchSeen)));
  app.delete('/matches/:id', noContent(onOne(unmatch)));
}
