// An account's prescription requests on this device, as { unsent, sent }: drafts
// and queued ones with their photos, and a copy of the server's latest. They
// are one stored value, so a request moves from one to the other in one write.
import { Mutex } from 'async-mutex';
import { Refusal } from '../../rules/refusal';
import { keepPhoto, keptPhoto, removePhotos } from '../device/photoFiles';
import { newId } from '../utils/newId';
import { openNotebook } from './notebook';

const NAME = 'prescriptions';
const NONE = { unsent: [], sent: [] };

// Photos are kept before their request is written, and no sweep may come between.
const lock = new Mutex();

const photoNamesIn = ({ unsent }) => unsent.flatMap(one => one.photoNames);

export const without = (list, id) => list.filter(one => one.id !== id);

/** Each call resolves to the requests, unsent ones with their `photos`: URIs, or null for a lost one. */
export const openRequests = owner => {
  const { local } = openNotebook(owner);

  const withPhotos = async request => ({
    ...request,
    photos: await Promise.all(
      request.photoNames.map(name => keptPhoto(owner, name)),
    ),
  });

  const inTurn = work => given =>
    lock.runExclusive(async () => {
      const { unsent, sent } = await work(given);
      return { unsent: await Promise.all(unsent.map(withPhotos)), sent };
    });

  // What cannot be removed now is swept at the next load.
  const tidy = shouldGo => removePhotos(owner, shouldGo).catch(() => {});

  const load = async () => {
    const requests = (await local.read(NAME)) ?? NONE;
    await tidy(name => !photoNamesIn(requests).includes(name));
    return requests;
  };

  const update = async change => {
    let hadPhotos;
    let requests;
    await local.update(NAME, stored => {
      hadPhotos = photoNamesIn(stored ?? NONE);
      requests = change(stored ?? NONE);
      // Nothing is stored for none, so a wiped notebook stays wiped.
      return requests.unsent.length + requests.sent.length > 0
        ? requests
        : null;
    });
    const spare = hadPhotos.filter(
      name => !photoNamesIn(requests).includes(name),
    );
    if (spare.length > 0) {
      await tidy(name => spare.includes(name));
    }
    return requests;
  };

  /** Adds an unsent request, in place of any with its id. */
  const add = async ({ photos, ...request }) => {
    const photoNames = photos.map(() => `${newId()}.jpg`);
    for (const [n, name] of photoNames.entries()) {
      await keepPhoto(owner, name, photos[n]).catch(cause => {
        throw new Refusal(
          `Photo ${n + 1} could not be saved. Check that this device has free space, or take it again.`,
          { cause },
        );
      });
    }
    return update(({ unsent, sent }) => ({
      unsent: [{ ...request, photoNames }, ...without(unsent, request.id)],
      sent,
    }));
  };

  return { load: inTurn(load), update: inTurn(update), add: inTurn(add) };
};
