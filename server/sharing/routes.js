import { Router } from 'express';
import moment from 'moment-timezone';
import * as z from 'zod';
import { DAY, localDate, MINUTE } from '../../rules/dates.js';
import { openRecordSchema } from '../../rules/sharing.js';
import { HttpError } from '../http/errors.js';
import { attemptLimit } from '../http/limits.js';
import { parseBody } from '../http/parse.js';
import { sharedRecordReader } from './record.js';
import { shareStore } from './store.js';

const newShareSchema = z.object({
  zone: z.enum(moment.tz.names(), 'Give a time zone, such as Asia/Tokyo.'),
});

// There are only a million codes, and each is out of use for a day.
const NEW_CODES = {
  name: 'new-share-code',
  limit: 50,
  windowMs: DAY,
  message: 'You can make up to 50 codes a day. Try again tomorrow.',
};

// The longer wait comes first, so that it is the one reported.
const WRONG_CODES = [
  {
    name: 'wrong-code-day',
    limit: 100,
    windowMs: DAY,
    message:
      'Too many wrong codes: the limit is 100 a day. Try again tomorrow.',
  },
  {
    name: 'wrong-code-minute',
    limit: 5,
    windowMs: MINUTE,
    message:
      'Too many wrong codes: the limit is 5 a minute. Wait a minute, then try again.',
  },
];

const statusOf = share => ({
  share: share
    ? {
        code: share.code,
        remainingMs: share.remainingMs,
        openedBy: share.storeName,
      }
    : null,
});

const patientRoutes = (context, shares) => {
  const { patient } = context.guards;
  const newCodes = attemptLimit(context, NEW_CODES);

  return Router()
    .post('/share', patient, (req, res) => {
      const { id, idLinked } = req.user;
      if (!idLinked) {
        const message = 'Link your third-party ID to share your record.';
        throw new HttpError(403, 'id_not_linked', message);
      }
      const { zone } = parseBody(newShareSchema, req);
      newCodes.check(id);
      const share = shares.create(id, zone);
      newCodes.fail(id);
      res.status(201).json(statusOf(share));
    })
    .get('/share', patient, (req, res) => {
      res.json(statusOf(shares.byUser(req.user.id)));
    })
    .delete('/share', patient, (req, res) => {
      shares.revoke(req.user.id);
      res.status(204).end();
    });
};

const staffRoutes = (context, shares) => {
  const { db, now, users, guards } = context;
  const readRecord = sharedRecordReader(db);
  const wrongCodes = WRONG_CODES.map(rule => attemptLimit(context, rule));

  const refusalOf = (code, share) => {
    if (share) {
      const message =
        'Another pharmacy has opened this code. Ask the patient for a new one.';
      return new HttpError(409, 'code_taken', message);
    }
    const message = 'Wrong code. Check the six digits with the patient.';
    return shares.wasUsed(code)
      ? new HttpError(409, 'code_expired', 'Code expired')
      : new HttpError(404, 'wrong_code', message);
  };

  const whose = userId => {
    const { name, memberNo, birthDate, email } = users.byId(userId);
    return { name, memberNo, birthDate, email: name ? null : email };
  };

  return Router()
    .post('/shared-records', guards.staff, (req, res) => {
      const { id: staffId, storeId } = req.user;
      const { code } = parseBody(openRecordSchema, req);
      wrongCodes.forEach(limit => limit.check(staffId));
      const share = shares.byCode(code);
      if (!share || (share.storeId && share.storeId !== storeId)) {
        wrongCodes.forEach(limit => limit.fail(staffId));
        throw refusalOf(code, share);
      }
      if (!share.storeId) {
        shares.markOpened(share.id, storeId);
      }
      res.json({ id: share.id });
    })
    .get('/shared-records/:id', guards.staff, (req, res) => {
      const share = shares.byId(req.params.id);
      if (share?.storeId !== req.user.storeId) {
        const message = 'The code has expired, or the patient stopped sharing.';
        throw new HttpError(404, 'share_ended', message);
      }
      const { userId, zone, remainingMs } = share;
      res.json({
        patient: whose(userId),
        remainingMs,
        zone,
        ...readRecord(userId, localDate(now(), zone)),
      });
    });
};

export const sharingRoutes = context => {
  const shares = shareStore(context);
  return Router().use(
    patientRoutes(context, shares),
    staffRoutes(context, shares),
  );
};
