// The operator's changes to accounts. Each gives the lines to print.
import { randomInt } from 'node:crypto';
import * as account from '../../rules/account.js';
import { Refusal } from '../../rules/refusal.js';
import { hashPassword } from '../accounts/passwords.js';
import { signInLimit } from '../accounts/signInLimit.js';
import { userStore } from '../accounts/users.js';
import { pharmacyStore } from '../pharmacies/store.js';
import { cell } from './cells.js';

// Read out at a counter, so it has no look-alikes such as l and 1.
const LETTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

const newPassword = () =>
  'xxxx-xxxx-xxxx'.replace(/x/g, () => LETTERS[randomInt(LETTERS.length)]);

const readEmail = cell(account.email);

export const accountCommands = db => {
  const context = { db, now: Date.now };
  const users = userStore(context);

  const find = (email, role) => {
    const user = users.byEmail(readEmail(email));
    if (!user || (role && user.role !== role)) {
      throw new Refusal(
        `No ${role ? `${role} ` : ''}account has the email ${email}.`,
      );
    }
    return user;
  };

  const checkStore = storeId => {
    if (
      !pharmacyStore(db)
        .all()
        .some(({ id }) => id === storeId)
    ) {
      throw new Refusal(
        `No pharmacy has the id "${storeId}". Load it with import-pharmacies first.`,
      );
    }
  };

  const givePassword = async ({ id, email }) => {
    const password = newPassword();
    users.replacePassword(id, await hashPassword(password));
    signInLimit(context).forgive(email);
    return `Password: ${password}`;
  };

  return {
    addStaff: async (typed, storeId) => {
      const email = readEmail(typed);
      checkStore(storeId);
      if (users.byEmail(email)) {
        throw new Refusal(`${email} already has an account.`);
      }
      const user = users.create({ email, storeId });
      return [`Added ${email} at ${user.storeName}.`, await givePassword(user)];
    },

    moveStaff: (email, storeId) => {
      checkStore(storeId);
      const user = users.setStore(find(email, 'staff').id, storeId);
      return [`${user.email} now works at ${user.storeName}.`];
    },

    disableStaff: email => {
      users.replacePassword(find(email, 'staff').id, null);
      return [
        `${email} is signed out, and cannot sign in until reset-password.`,
      ];
    },

    listStaff: () => {
      const lines = db
        .prepare(
          `SELECT store_id || '  ' || email || iif(password_hash IS NULL, '  (disabled)', '')
           FROM users WHERE role = 'staff' ORDER BY store_id, email`,
        )
        .pluck()
        .all();
      return lines.length ? lines : ['There are no staff accounts.'];
    },

    resetPassword: async email => [
      `${email} is signed out everywhere.`,
      await givePassword(find(email)),
    ],

    unlinkMember: typed => {
      const user = users.byMemberNo(cell(account.memberNo)(typed));
      if (!user) {
        throw new Refusal(`No account is linked to member ${typed}.`);
      }
      users.setMemberNo(user.id, null);
      return [`Member ${user.memberNo} can be linked again.`];
    },
  };
};
