import compression from 'compression';
import express from 'express';
import { createNotFoundError } from './errors/apiError.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { rejectNulInUrl } from './middleware/input.js';
import { createRequestLogger } from './middleware/requestLog.js';
import { createWebAppRouter } from './middleware/webApp.js';
import { createAccountRouter } from './routes/accounts.js';
import { createAiRouter } from './routes/ai.js';
import { createEntitlementRouter } from './routes/entitlement.js';
import { createHealthRouter } from './routes/health.js';
import { createLibraryRouter } from './routes/library.js';
import { createListRouter } from './routes/lists.js';
import { createMotionPageRouter } from './routes/motionPages.js';
import { createNewMotionRouter } from './routes/newMotions.js';
import { createPeopleRouter } from './routes/people.js';
import { createSubmissionRouter } from './routes/submissions.js';
import { createVideoRouter } from './routes/videos.js';

const ROUTER_FACTORIES = [
  createHealthRouter,
  createAccountRouter,
  createListRouter,
  createEntitlementRouter,
  createAiRouter,
  createSubmissionRouter,
  createPeopleRouter,
  createVideoRouter,
  createNewMotionRouter,
  // Last, because its /motions/:id would otherwise take other routers' paths under /motions.
  createLibraryRouter,
];

function setApiHeaders(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
}

function rejectUnknownRoute() {
  throw createNotFoundError('address');
}

export function createApp(dependencies, { webDirectory } = {}) {
  const { settings, logger } = dependencies;
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', settings.TRUST_PROXY);

  const apiRouter = express.Router();
  apiRouter.use(createRequestLogger(logger), setApiHeaders, rejectNulInUrl);
  // Pages of motions are small, and compressing one costs several times as much as finding it.
  apiRouter.use(createMotionPageRouter(dependencies));
  apiRouter.use(compression());
  apiRouter.use(ROUTER_FACTORIES.map((createRouter) => createRouter(dependencies)));
  apiRouter.use(rejectUnknownRoute);

  app.use('/api', apiRouter);
  if (webDirectory) app.use(createWebAppRouter(webDirectory));
  app.use(createErrorHandler(logger));
  return app;
}
