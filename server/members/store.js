import { upserter } from '../database/upsert.js';

export const memberStore = db => {
  const upsert = upserter(db, 'members', ['member_no', 'name', 'birth_date']);
  const select = db.prepare(
    'SELECT 1 FROM members WHERE member_no = ? AND birth_date = ?',
  );
  return {
    save: ({ memberNo, name, birthDate }) =>
      upsert([memberNo, name, birthDate]),
    has: ({ memberNo, birthDate }) =>
      select.get(memberNo, birthDate) !== undefined,
  };
};
