import { Router } from 'express';
import { memberLinkSchema } from '../../rules/account.js';
import { DAY } from '../../rules/dates.js';
import { HttpError } from '../http/errors.js';
import { attemptLimit } from '../http/limits.js';
import { parseBody } from '../http/parse.js';
import { memberStore } from './store.js';

// One text for every cause, so that it tells a guesser nothing.
const NOT_MATCHED =
  "We couldn't link that member number and date of birth. Check both, or ask at your pharmacy.";

export const memberRoutes = context => {
  const { db, users, guards } = context;
  const members = memberStore(db);
  const [byAccount, byNumber] = ['link-account', 'link-number'].map(name =>
    attemptLimit(context, {
      name,
      limit: 5,
      windowMs: DAY,
      message: 'Too many attempts to link. Try again in 24 hours.',
    }),
  );

  return Router().post('/me/member', guards.patient, (req, res) => {
    const { user } = req;
    const { memberNo, birthDate } = parseBody(memberLinkSchema, req);
    if (user.memberNo && user.memberNo !== memberNo) {
      const message =
        'This account is already linked to a member. Ask at your pharmacy to change it.';
      throw new HttpError(409, 'already_linked', message);
    }
    byAccount.check(user.id);
    byNumber.check(memberNo);
    const holder = users.byMemberNo(memberNo) ?? user;
    if (!members.has({ memberNo, birthDate }) || holder.id !== user.id) {
      byAccount.fail(user.id);
      byNumber.fail(memberNo);
      throw new HttpError(400, 'member_not_matched', NOT_MATCHED);
    }
    res.json({ profile: users.setMemberNo(user.id, memberNo) });
  });
};
