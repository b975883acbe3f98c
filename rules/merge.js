/** A change always outranks what it changed, even on a phone whose clock is behind. */
export const nextStamp = (now, previous) =>
  Math.max(now, (previous?.updatedAt ?? 0) + 1);

/** Last write wins and the device id breaks ties, but a delete is final. */
export const supersedes = (incoming, stored) => {
  if (!stored) {
    return true;
  }
  if (incoming.deleted !== stored.deleted) {
    return incoming.deleted;
  }
  if (incoming.updatedAt !== stored.updatedAt) {
    return incoming.updatedAt > stored.updatedAt;
  }
  return incoming.deviceId > stored.deviceId;
};
