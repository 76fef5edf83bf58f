import path from 'node:path';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { EMBED_ORIGINS } from '../../domain/videos/videoAddress.js';

const HASHED_FILE_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const SECURITY_HEADER_OPTIONS = {
  contentSecurityPolicy: {
    directives: {
      // HTTPS is the proxy's job; the upgrade directive would break a plain-HTTP server on a LAN.
      upgradeInsecureRequests: null,
      frameSrc: Object.values(EMBED_ORIGINS),
      // The operator's video files can be on any host.
      mediaSrc: ["'self'", 'https:', 'http:'],
    },
  },
  // YouTube refuses to play without a Referer. Only the origin is sent, never a share token.
  referrerPolicy: { policy: 'strict-origin' },
};

function setCacheHeaders(response, filePath) {
  const isHashed = HASHED_FILE_NAME.test(filePath);
  response.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

// Apple's file for universal links has no extension, and must be served as JSON.
function setAppLinkHeaders(response, filePath) {
  if (path.basename(filePath) === 'apple-app-site-association') response.type('json');
}

/** Serves the exported web app, and its page for every address that is not a file. */
export function createWebAppRouter(webDirectory) {
  const router = express.Router();
  router.use(
    helmet(SECURITY_HEADER_OPTIONS),
    compression(),
    express.static(webDirectory, { setHeaders: setCacheHeaders }),
  );
  router.use(
    '/.well-known',
    express.static(path.join(webDirectory, '.well-known'), { setHeaders: setAppLinkHeaders }),
    (request, response) => response.sendStatus(404),
  );
  router.get('/{*screenPath}', (request, response, next) => {
    if (path.extname(request.path)) return next();
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDirectory });
  });
  return router;
}
