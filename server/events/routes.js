import { Router } from 'express';
import * as z from 'zod';
import { parse } from '../http/parse.js';
import { eventStore } from './store.js';

const CURSOR = 'The cursor is not one of ours.';
const WAIT = 'Wait for 0 to 30 seconds.';

const querySchema = z.object({
  cursor: z.coerce.number(CURSOR).int(CURSOR).min(0, CURSOR).default(0),
  wait: z.coerce.number(WAIT).min(0, WAIT).max(30, WAIT).default(0),
});

export const eventRoutes = context => {
  const { guards } = context;
  const events = eventStore(context);

  const waitForNews = (req, res, next) => {
    const { cursor, wait } = parse(querySchema, req.query);
    res.locals.cursor = cursor;
    if (wait === 0 || events.after(req.user.id, cursor).length > 0) {
      next();
      return;
    }
    const stop = () => {
      clearTimeout(timer);
      stopWatching();
    };
    const wake = () => {
      stop();
      next();
    };
    const timer = setTimeout(wake, wait * 1000).unref();
    const stopWatching = events.watch(req.user.id, wake);
    res.on('close', stop);
  };

  const answer = (req, res) => {
    const { cursor } = res.locals;
    const news = events.after(req.user.id, cursor);
    res.json({ events: news, cursor: news.at(-1)?.id ?? cursor });
  };

  // The guard runs again because the session may have ended during the wait.
  return Router().get(
    '/events',
    guards.patient,
    waitForNews,
    guards.patient,
    answer,
  );
};
