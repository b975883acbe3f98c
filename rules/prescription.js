// What a prescription request holds, for the form and the server.
import * as z from 'zod';
import {
  HOUR,
  instantAt,
  localDate,
  localTime,
  MINUTE,
  shortDate,
} from './dates.js';
import * as field from './fields.js';
import { LIMITS } from './limits.js';
import { STATUSES } from './requestStatus.js';
import { foldName } from './text.js';

export const PHOTOS = { most: 3, longEdge: 2000, bytes: 3 * 1024 * 1024 };

export const PHOTO_COUNT = `Add 1 to ${PHOTOS.most} photos of the prescription.`;
export const PHOTO_TOO_LARGE = `A photo can be at most ${PHOTOS.bytes / 2 ** 20} MB.`;

/** The size at which a picture is sent. A small one is never enlarged. */
export const sizeToSend = ({ width, height }) => {
  const scale = Math.min(1, PHOTOS.longEdge / Math.max(width, height));
  const scaled = length => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
};

const PHARMACY = 'Choose a pharmacy.';
const REASON = 'Enter the reason. The patient will read it.';

const shortText = field.text(LIMITS.requestNote);

// A multipart form turns each line break into two characters.
const note = z
  .string()
  .overwrite(text => text.replace(/\r\n/g, '\n'))
  .trim()
  .pipe(shortText);

const photos = z
  .array(z.any(), PHOTO_COUNT)
  .min(1, PHOTO_COUNT)
  .max(PHOTOS.most, PHOTO_COUNT);

export const rejectReason = z
  .string(REASON)
  .trim()
  .min(1, REASON)
  .pipe(shortText);

/** An upload's parts, which arrive as text. */
export const uploadSchema = z.object({
  id: z.uuid('The id of a request must be a UUID.'),
  images: photos,
  pharmacyId: z.string(PHARMACY).min(1, PHARMACY),
  pickupAt: z
    .string()
    .regex(/^\d+$/, 'Give the pickup time in milliseconds since 1970.')
    .transform(Number)
    .pipe(field.instant)
    .default(null),
  note: note.default(''),
});

export const statusChangeSchema = z.discriminatedUnion(
  'status',
  [
    z.object({ status: z.literal('rejected'), reason: rejectReason }),
    z.object({ status: z.enum(STATUSES).exclude(['rejected']) }),
  ],
  'That is not a status.',
);

const pickup = (now, zone) =>
  z
    .discriminatedUnion('when', [
      z.object({ when: z.literal('soon') }),
      z.object({ when: z.literal('at'), date: field.date, time: field.time }),
    ])
    .transform(({ when, date, time }) =>
      when === 'at' ? instantAt(date, time, zone) : null,
    )
    .pipe(
      z.custom(at => at === null || at > now - MINUTE, {
        path: ['time'],
        error: 'That time has passed. Choose a later one.',
      }),
    );

/** Reads the form into { photos, pharmacyId, pharmacyName, pickupAt, note }. */
export const requestFormSchema = (now, zone) =>
  z
    .object({
      photos,
      pharmacy: z.object({ id: z.string(), name: z.string() }, PHARMACY),
      pickup: pickup(now, zone),
      note,
    })
    .transform(({ pharmacy, pickup: pickupAt, ...rest }) => ({
      ...rest,
      pharmacyId: pharmacy.id,
      pharmacyName: pharmacy.name,
      pickupAt,
    }));

/** What the form starts with: nothing, or a draft's own values. */
export const requestFormValues = (draft, now, zone) => {
  const at = draft?.pickupAt ?? Math.ceil(now / HOUR + 1) * HOUR;
  return {
    photos: draft?.photos?.filter(Boolean) ?? [],
    pharmacy: draft ? { id: draft.pharmacyId, name: draft.pharmacyName } : null,
    pickup: {
      when: draft?.pickupAt ? 'at' : 'soon',
      date: localDate(at, zone),
      time: localTime(at, zone),
    },
    note: draft?.note ?? '',
  };
};

/** Gives a function that finds the pharmacies whose name or city holds each typed word. */
export const pharmacySearch = pharmacies => {
  const texts = pharmacies.map(
    ({ name, city }) => `${foldName(name)} ${foldName(city)}`,
  );
  return typed => {
    const words = typed.split(/[\s,、，]+/).map(foldName);
    return pharmacies.filter((_, n) =>
      words.every(word => texts[n].includes(word)),
    );
  };
};

/** "Today, 14:30" or "3 Feb, 09:00". */
export const describeMoment = (instant, zone, today) => {
  const date = localDate(instant, zone);
  const day = date === today ? 'Today' : shortDate(date, today);
  return `${day}, ${localTime(instant, zone)}`;
};

export const WHEN_READY = 'As soon as it is ready';
