import { Router } from 'express';
import * as z from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { parseBody } from '../http/parse.js';
import { CURSOR } from './cursors.js';
import { notebookSync } from './store.js';

const requestSchema = z.object({
  cursor: z.string().regex(CURSOR, 'The cursor is not one of ours.').nullish(),
  // Records are checked one by one, so that a bad one does not block the rest.
  records: z
    .custom(Array.isArray, 'The records must be a list.')
    .refine(
      records => records.length <= LIMITS.syncBatch,
      `Sync up to ${LIMITS.syncBatch} records at a time.`,
    )
    .default([]),
});

export const syncRoutes = context => {
  const sync = notebookSync(context);
  return Router().post('/sync', context.guards.patient, (req, res) =>
    res.json(sync(req.user.id, parseBody(requestSchema, req))),
  );
};
