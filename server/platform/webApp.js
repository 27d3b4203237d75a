import fastifyStatic from '@fastify/static';
import path from 'node:path';

const WEB = path.resolve(import.meta.dirname, '../../web');
const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** The built web app. Its files were compressed when it was built. */
export const serveWebApp = (app) =>
  app.register(fastifyStatic, {
    root: WEB,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        HAS_CONTENT_HASH.test(path.basename(file))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache'
      ),
  });
