import { EventEmitter } from 'node:events';
import express from 'express';
import { LIMITS } from '../rules/limits.js';
import { accountRoutes } from './accounts/routes.js';
import { sessionStore } from './accounts/sessions.js';
import { userStore } from './accounts/users.js';
import { dispensingRoutes } from './dispensings/routes.js';
import { eventRoutes } from './events/routes.js';
import { browserApp } from './http/browserApp.js';
import { answerErrors, noSuchRoute } from './http/errors.js';
import { createGuards } from './http/guards.js';
import { logRequests } from './http/logging.js';
import { memberRoutes } from './members/routes.js';
import { pharmacyRoutes } from './pharmacies/routes.js';
import { prescriptionRoutes } from './prescriptions/routes.js';
import { productRoutes } from './products/routes.js';
import { sharingRoutes } from './sharing/routes.js';
import { syncRoutes } from './sync/routes.js';
import { thirdPartyIdRoutes } from './thirdPartyId/routes.js';

const healthRoutes = () =>
  express.Router().get('/health', (req, res) => res.json({ status: 'ok' }));

const RESOURCES = [
  productRoutes,
  syncRoutes,
  healthRoutes,
  accountRoutes,
  thirdPartyIdRoutes,
  memberRoutes,
  pharmacyRoutes,
  prescriptionRoutes,
  eventRoutes,
  sharingRoutes,
  dispensingRoutes,
];

// Replies are data, never pages, and must not stay in a counter PC's cache.
const apiHeaders = (req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  res.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};

const parseJson = express.json({ limit: LIMITS.jsonBodyBytes });

const jsonBodies = (req, res, next) =>
  req.method === 'GET' ? next() : parseJson(req, res, next);

/** `now` gives the time in milliseconds; `log` is a pino logger. */
export const createApp = ({ db, now, settings, log }) => {
  const users = userStore({ db, now });
  const sessions = sessionStore({ db, now, settings, users });
  const guards = createGuards(sessions);
  // Lets one resource wake the requests that are waiting in another.
  const bus = new EventEmitter().setMaxListeners(0);
  const context = { db, now, settings, log, users, sessions, guards, bus };

  const app = express();
  app.locals.context = context;
  app.disable('x-powered-by').disable('etag');
  app.set('trust proxy', settings.trustedProxies);
  app.use(
    '/api',
    express.Router().use(
      logRequests(log),
      apiHeaders,
      jsonBodies,
      RESOURCES.map(routes => routes(context)),
      noSuchRoute,
    ),
  );
  app.use(browserApp(settings.webRoot), noSuchRoute, answerErrors(log));
  return app;
};
