import path from 'node:path';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

const HASHED_FILE_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function setCacheHeaders(response, filePath) {
  const isHashed = HASHED_FILE_NAME.test(filePath);
  response.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the exported web app, and its page for every address that is not a file. */
export function createWebAppRouter(webDirectory) {
  const router = express.Router();
  router.use(
    helmet({
      // HTTPS is the proxy's job; the upgrade directive would break a plain-HTTP server on a LAN.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
    compression(),
    express.static(webDirectory, { setHeaders: setCacheHeaders }),
  );
  router.get('/{*screenPath}', (request, response, next) => {
    if (path.extname(request.path)) return next();
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDirectory });
  });
  return router;
}
