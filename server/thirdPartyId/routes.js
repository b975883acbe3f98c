import { Router } from 'express';
import * as z from 'zod';
import { HttpError } from '../http/errors.js';
import { addressLimit } from '../http/limits.js';
import { describeFailure } from '../http/logging.js';
import { parseBody } from '../http/parse.js';
import { randomSecret } from '../secrets.js';
import { idClient } from './client.js';
import { flowStore } from './flows.js';

const PHONE_RETURN = 'app.medicinehistory.tracker://signed-in';
const WEB_RETURN = '/signed-in';

const startSchema = z.object({ returnTo: z.enum(['app', 'web']) });
const finishSchema = z.object({ code: z.string(), secret: z.string() });

export const thirdPartyIdRoutes = context => {
  const { settings, log, users, sessions, guards } = context;
  const client = settings.thirdPartyId && idClient(settings.thirdPartyId);
  const flows = flowStore(context);
  const limited = addressLimit(settings.signInsPerMinute);
  const router = Router();

  // A browser keeps its secret for one origin, so it has to come back to that one.
  const webReturn = req => {
    const { origins } = settings.thirdPartyId;
    return (
      (origins.find(one => one === req.headers.origin) ?? origins[0]) +
      WEB_RETURN
    );
  };

  const start = async (req, res) => {
    const { returnTo } = parseBody(startSchema, req);
    if (!client) {
      const message = 'The third-party ID is not set up on this server.';
      throw new HttpError(409, 'id_not_set_up', message);
    }
    const checks = {
      state: randomSecret(),
      nonce: randomSecret(),
      verifier: randomSecret(),
    };
    const url = await client.signInUrl(checks).catch(error => {
      log.error(describeFailure(error), 'the ID service did not answer');
      const message = 'The ID service is not answering. Try again shortly.';
      throw new HttpError(502, 'id_unavailable', message);
    });
    const returnUrl = returnTo === 'app' ? PHONE_RETURN : webReturn(req);
    const secret = flows.begin({ ...checks, returnUrl, userId: req.user?.id });
    res.json({ url, secret });
  };

  const finish = req => {
    const authSubject = flows.finish(
      parseBody(finishSchema, req),
      req.user?.id,
    );
    if (!authSubject) {
      const message = 'That sign-in has expired. Please start again.';
      throw new HttpError(400, 'id_flow_expired', message);
    }
    return authSubject;
  };

  const outcomeOf = async (req, flow) => {
    if (req.query.error === 'access_denied') {
      return 'error=cancelled';
    }
    try {
      const authSubject = await client.authSubjectOf(req.originalUrl, flow);
      return `code=${flows.confirm(flow.state, authSubject)}`;
    } catch (error) {
      log.error(
        describeFailure(error),
        'the ID service did not confirm a sign-in',
      );
      return 'error=failed';
    }
  };

  router.post('/id/sign-in/start', limited, start);
  router.post('/id/link/start', limited, guards.patient, start);

  router.get('/id/callback', limited, async (req, res) => {
    const flow = flows.waiting(String(req.query.state));
    res.redirect(
      flow
        ? `${flow.returnUrl}?${await outcomeOf(req, flow)}`
        : `${WEB_RETURN}?error=failed`,
    );
  });

  router.post('/id/sign-in/finish', limited, async (req, res) => {
    const authSubject = finish(req);
    const user =
      users.byAuthSubject(authSubject) ?? users.create({ authSubject });
    res.json(await sessions.issue(user));
  });

  router.post('/id/link/finish', limited, guards.patient, (req, res) => {
    const authSubject = finish(req);
    const holder = users.byAuthSubject(authSubject);
    if (holder && holder.id !== req.user.id) {
      const message =
        'That ID belongs to another account. Sign in with the ID to use or delete that account.';
      throw new HttpError(409, 'id_taken', message);
    }
    if (!holder && req.user.idLinked) {
      const message = 'This account is already linked to another ID.';
      throw new HttpError(409, 'already_linked', message);
    }
    res.json({ profile: users.setAuthSubject(req.user.id, authSubject) });
  });

  return router;
};
