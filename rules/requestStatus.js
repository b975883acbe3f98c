// How a prescription request moves from status to status, for app and server.

// For each status, where each party may take it. `device` is the patient's app.
const MOVES = {
  draft: { device: ['queued'] },
  queued: { device: ['sent', 'draft'], patient: ['cancelled'] },
  sent: { staff: ['received', 'rejected'], patient: ['cancelled'] },
  received: { staff: ['preparing', 'rejected'] },
  preparing: { staff: ['ready', 'rejected'] },
  ready: { staff: ['picked_up', 'rejected'] },
  picked_up: {},
  rejected: {},
  cancelled: {},
};

export const STATUSES = Object.keys(MOVES);

/** The statuses that a request passes through on its way to `to`; none if the move is not allowed. */
export const stepsTo = (from, to, party) => {
  if (party === 'staff' && from === 'received' && to === 'ready') {
    return ['preparing', 'ready'];
  }
  return MOVES[from][party]?.includes(to) ? [to] : [];
};

export const canMove = (from, to, party) => stepsTo(from, to, party).length > 0;

/** Whether a party can ever give a request this status. */
export const maySet = (to, party) =>
  STATUSES.some(from => canMove(from, to, party));

/** Whether the request is still on the patient's device alone. */
export const isUnsent = status => 'device' in MOVES[status];

/** Whether the pharmacy has it, and has yet to say ready or rejected. */
export const isAwaited = status =>
  'staff' in MOVES[status] && status !== 'ready';

export const isClosed = status => Object.keys(MOVES[status]).length === 0;

export const statusWord = status => status.replace('_', ' ');
