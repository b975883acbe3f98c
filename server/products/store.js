import { foldName } from '../../rules/text.js';
import { upserter } from '../database/upsert.js';

export const productStore = db => {
  const upsert = upserter(db, 'products', ['code', 'folded_name', 'body']);
  const byCode = db.prepare('SELECT body FROM products WHERE code = ?').pluck();
  const byName = db.prepare(
    `SELECT DISTINCT body ->> 'effects' AS effects,
       coalesce(body ->> 'precautions', '') AS precautions
     FROM products WHERE folded_name = ? LIMIT 2`,
  );
  return {
    save: product =>
      upsert([product.code, foldName(product.name), JSON.stringify(product)]),

    jsonOf: code => byCode.get(code),

    /** Null when no product has the name, or those that have it disagree. */
    textsNamed: name => {
      const texts = byName.all(foldName(name));
      return texts.length === 1 ? texts[0] : null;
    },
  };
};
