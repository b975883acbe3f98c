import { hashPassword } from '../accounts/passwords.js';
import { markAsTryOut } from '../database/tryOutMark.js';
import { memberStore } from '../members/store.js';
import { pharmacyStore } from '../pharmacies/store.js';
import { productStore } from '../products/store.js';
import { SAMPLE_PRODUCTS } from './sampleProducts.js';
import * as samples from './samples.js';

/** True when it holds nothing but, perhaps, products. */
export const isBlank = db =>
  ['users', 'members', 'pharmacies'].every(
    table => !db.prepare(`SELECT 1 FROM ${table}`).get(),
  );

export const seedSamples = async ({ db, users, settings }) => {
  const passwordHash = await hashPassword(
    samples.SAMPLE_PASSWORD,
    settings.passwordCost,
  );
  db.transaction(() => {
    markAsTryOut(db);
    const products = productStore(db);
    SAMPLE_PRODUCTS.filter(({ code }) => !products.jsonOf(code)).forEach(
      products.save,
    );
    samples.SAMPLE_PHARMACIES.forEach(pharmacyStore(db).save);
    samples.SAMPLE_MEMBERS.forEach(memberStore(db).save);
    samples.SAMPLE_STAFF.forEach(staff =>
      users.create({ ...staff, passwordHash }),
    );
    const { email, idName } = samples.SAMPLE_PATIENT;
    const { id } = users.create({
      email,
      passwordHash,
      authSubject: `local ${idName}`,
    });
    users.setMemberNo(id, samples.SAMPLE_MEMBERS[0].memberNo);
  })();
};
