import { Router } from 'express';
import * as z from 'zod';
import { statusChangeSchema, uploadSchema } from '../../rules/prescription.js';
import { maySet, statusWord } from '../../rules/requestStatus.js';
import { HttpError } from '../http/errors.js';
import { parse, parseBody } from '../http/parse.js';
import { pharmacyStore } from '../pharmacies/store.js';
import { cleanImage, multipart } from './images.js';
import { requestStore } from './store.js';

// Anyone can sign up, so one account must not be able to flood a queue or the disk.
const SENDS_A_DAY = 20;

const LIMIT = 'A list can show 1 to 10,000 requests.';

const listSchema = z.object({
  limit: z.coerce
    .number(LIMIT)
    .int(LIMIT)
    .min(1, LIMIT)
    .max(10000, LIMIT)
    .default(50),
});

// Someone else's request answers exactly as one that does not exist.
const found = value => {
  if (!value) {
    throw new HttpError(
      404,
      'not_found',
      'This prescription is not available.',
    );
  }
  return value;
};

export const prescriptionRoutes = context => {
  const { db, guards } = context;
  const requests = requestStore(context);
  const pharmacies = pharmacyStore(db);
  const router = Router();

  const checkUpload = async (req, res, next) => {
    // Before any check: a request that has arrived must never read as refused.
    const earlier = requests.find(req.user, req.params.id);
    if (earlier) {
      res.json({ request: earlier });
      return;
    }
    const { images, ...fields } = parse(uploadSchema, {
      ...req.body,
      id: req.params.id,
      images: req.files,
    });
    if (!pharmacies.acceptsPrescriptions(fields.pharmacyId)) {
      const message =
        'That pharmacy does not take prescriptions through the app. Choose another.';
      throw new HttpError(409, 'not_accepting', message);
    }
    res.locals.upload = {
      fields,
      images: await Promise.all(images.map(cleanImage)),
    };
    next();
  };

  const storeUpload = ({ user }, res) => {
    const { fields, images } = res.locals.upload;
    if (
      !requests.find(user, fields.id) &&
      requests.hasSentInADay(user, SENDS_A_DAY)
    ) {
      const message = `You can send up to ${SENDS_A_DAY} prescriptions a day. Take this one to the pharmacy, or send it tomorrow.`;
      throw new HttpError(409, 'too_many_sends', message);
    }
    const isNew = requests.add(user, fields, images);
    const request = requests.find(user, fields.id);
    if (!request) {
      const message = 'This could not be sent. Start a new prescription.';
      throw new HttpError(409, 'id_in_use', message);
    }
    res.status(isNew ? 201 : 200).json({ request });
  };

  // The guard runs again because the account may have gone during a slow upload.
  router.put(
    '/prescriptions/:id',
    guards.patient,
    multipart,
    checkUpload,
    guards.patient,
    storeUpload,
  );

  router.get('/prescriptions', guards.patient, ({ user, query }, res) => {
    res.json(requests.sentBy(user, parse(listSchema, query).limit));
  });

  router.get('/queue', guards.staff, ({ user, query }, res) => {
    res.json(requests.queueOf(user, parse(listSchema, query).limit));
  });

  router.get('/prescriptions/:id', guards.signedIn, ({ user, params }, res) => {
    res.json({ request: found(requests.find(user, params.id)) });
  });

  router.get(
    '/prescriptions/:id/images/:position',
    guards.signedIn,
    ({ user, params }, res) => {
      const jpeg = found(requests.imageOf(user, params.id, params.position));
      res.type('jpeg').send(jpeg);
    },
  );

  router.put('/prescriptions/:id/status', guards.signedIn, (req, res) => {
    const { user, params } = req;
    const { status, reason = null } = parseBody(statusChangeSchema, req);
    if (!maySet(status, user.role)) {
      const message = `This account cannot mark a prescription ${statusWord(status)}.`;
      throw new HttpError(403, 'forbidden', message);
    }
    const request = found(requests.move(user, params.id, status, reason));
    if (request.status !== status || request.rejectReason !== reason) {
      const message = `That was not done, because this prescription is now marked ${statusWord(request.status)}.`;
      throw new HttpError(409, 'wrong_status', message, { request });
    }
    res.json({ request });
  });

  return router;
};
