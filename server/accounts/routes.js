import { Router } from 'express';
import { signInSchema, signUpSchema } from '../../rules/account.js';
import { HttpError } from '../http/errors.js';
import { addressLimit } from '../http/limits.js';
import { parseBody } from '../http/parse.js';
import { hashPassword, matchesPassword } from './passwords.js';
import { signInLimit } from './signInLimit.js';

export const accountRoutes = context => {
  const { settings, users, sessions, guards } = context;
  const limited = addressLimit(settings.signInsPerMinute);
  const attempts = signInLimit(context);
  const router = Router();

  router.post('/auth/sign-up', limited, async (req, res) => {
    const { email, password } = parseBody(signUpSchema, req);
    const passwordHash = await hashPassword(password, settings.passwordCost);
    if (users.byEmail(email)) {
      const message =
        'This email address already has an account. Sign in instead.';
      throw new HttpError(409, 'email_taken', message, { field: 'email' });
    }
    attempts.forgive(email);
    res
      .status(201)
      .json(await sessions.issue(users.create({ email, passwordHash })));
  });

  router.post('/auth/sign-in', limited, async (req, res) => {
    const { email, password } = parseBody(signInSchema, req);
    attempts.check(email);
    // Counted before the slow comparison, so that parallel guesses count too.
    attempts.fail(email);
    const hash = users.passwordHashOf(email);
    const matches = await matchesPassword(
      password,
      hash,
      settings.passwordCost,
    );
    // The account may have been closed or reset during the comparison.
    if (!matches || users.passwordHashOf(email) !== hash) {
      const message = 'The email address or password is wrong.';
      throw new HttpError(400, 'wrong_credentials', message);
    }
    attempts.forgive(email);
    res.json(await sessions.issue(users.byEmail(email)));
  });

  router.post('/auth/renew', guards.signedIn, async (req, res) => {
    res.json(await sessions.issue(req.user, req.sessionId));
  });

  router.post('/auth/sign-out', guards.signedIn, (req, res) => {
    sessions.end(req.sessionId);
    res.status(204).end();
  });

  router.get('/me', guards.signedIn, (req, res) => {
    res.json({ profile: req.user });
  });

  router.delete('/me', guards.patient, (req, res) => {
    attempts.forgive(req.user.email);
    users.erase(req.user.id);
    res.status(204).end();
  });

  return router;
};
