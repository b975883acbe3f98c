import { HttpError } from './errors.js';

const WRONG_ROLE = {
  patient: 'This needs a patient account.',
  staff: 'This needs a staff account.',
};

/** Middleware that sets `req.user` to the caller's profile, and `req.sessionId`. */
export const createGuards = sessions => {
  const guard = role => async (req, res, next) => {
    const token = req.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const { user, sessionId } = await sessions.identify(token);
    if (role && user.role !== role) {
      throw new HttpError(403, 'forbidden', WRONG_ROLE[role]);
    }
    Object.assign(req, { user, sessionId });
    next();
  };
  return {
    signedIn: guard(),
    patient: guard('patient'),
    staff: guard('staff'),
  };
};
