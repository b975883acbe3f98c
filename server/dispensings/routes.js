import { Router } from 'express';
import * as z from 'zod';
import { MINUTE } from '../../rules/dates.js';
import { filledFromMaster } from '../../rules/masterTexts.js';
import { findPatientSchema, publishSchema } from '../../rules/publishing.js';
import { HttpError } from '../http/errors.js';
import { attemptLimit } from '../http/limits.js';
import { parse, parseBody } from '../http/parse.js';
import { productStore } from '../products/store.js';
import { digestOf } from '../secrets.js';
import { dispensingStore } from './store.js';

const pullSchema = z.object({
  after: z
    .string()
    .regex(/^\d{1,15}$/, 'The cursor is not one of ours.')
    .transform(Number)
    .default(0),
});

// One text for an unknown number and an unlinked member, so that it tells a guesser nothing.
const NOT_FOUND =
  'No app account is linked to that member number. Check the number, or ask the patient to link it under Me.';

export const dispensingRoutes = context => {
  const { db, users, guards } = context;
  const dispensings = dispensingStore(context);
  const products = productStore(db);
  const misses = attemptLimit(context, {
    name: 'find-patient',
    limit: 10,
    windowMs: 10 * MINUTE,
    message: 'Too many unknown member numbers. Try again in 10 minutes.',
  });
  const router = Router();

  const findPatient = (staff, memberNo) => {
    misses.check(staff.id);
    const patient = users.byMemberNo(memberNo);
    if (!patient) {
      misses.fail(staff.id);
      throw new HttpError(404, 'patient_not_found', NOT_FOUND, {
        field: 'memberNo',
      });
    }
    return patient;
  };

  // A POST, so that member numbers stay out of proxy logs.
  router.post('/dispensings/find-patient', guards.staff, (req, res) => {
    const { memberNo } = parseBody(findPatientSchema, req);
    const { name, birthDate } = findPatient(req.user, memberNo);
    res.json({
      patient: { memberNo, name, birthDate },
      dispensings: dispensings.recentFor(req.user.storeId, memberNo),
    });
  });

  router.post('/dispensings', guards.staff, (req, res) => {
    const { storeId } = req.user;
    const { key, memberNo, ...content } = parseBody(publishSchema, req);
    const digest = digestOf(JSON.stringify([memberNo, content]));
    const earlier = dispensings.sentAs(storeId, key);
    if (earlier) {
      const { dispensing } = earlier;
      if (earlier.digest !== digest) {
        const message =
          'This dispensing was published before your latest changes. Withdraw it, then publish the right one.';
        throw new HttpError(409, 'already_published', message, { dispensing });
      }
      res.json({ dispensing });
      return;
    }
    const dispensing = dispensings.publish({
      userId: findPatient(req.user, memberNo).id,
      memberNo,
      storeId,
      key,
      digest,
      content: {
        ...content,
        lines: content.lines.map(line =>
          filledFromMaster(line, products.textsNamed(line.name)),
        ),
      },
    });
    res.status(201).json({ dispensing });
  });

  router.get('/dispensings/recent', guards.staff, (req, res) =>
    res.json({ dispensings: dispensings.recent(req.user.storeId) }),
  );

  router.post('/dispensings/:id/withdraw', guards.staff, (req, res) => {
    const dispensing = dispensings.withdraw(req.user.storeId, req.params.id);
    if (!dispensing) {
      const message = 'Your store has no such dispensing.';
      throw new HttpError(404, 'not_found', message);
    }
    res.json({ dispensing });
  });

  router.get('/dispensings', guards.patient, (req, res) => {
    const { after } = parse(pullSchema, req.query);
    if (!req.user.memberNo) {
      const message =
        'Link your member number to import medicines from the pharmacy.';
      throw new HttpError(409, 'member_not_linked', message);
    }
    res.json(dispensings.pageAfter(req.user, after));
  });

  return router;
};
