import { randomUUID } from '../device/uuid';

/** 64 random bits: ample for one notebook, and every stored mark repeats two ids. */
export const newId = () => {
  const uuid = randomUUID();
  return uuid.slice(0, 8) + uuid.slice(-8);
};
