import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isEan13 } from '../../rules/ean13.js';
import { productDetails } from '../../rules/fields.js';
import { SAMPLE_PRODUCTS } from '../local/sampleProducts.js';
import { SAMPLE_PHARMACIES } from '../local/samples.js';
import { productStore } from '../products/store.js';
import { caller, makePatient, standInFor } from './support/index.js';

test('a lookup tells found, not found and invalid apart', async t => {
  const call = caller(await standInFor(t));
  assert.deepEqual((await call('GET', '/api/products/4901234567894')).body, {
    code: '4901234567894',
    name: 'Sample Cold Tablets',
    effects: 'Relieves cold symptoms',
    usageText: '1 tablet after meals',
  });
  assert.equal((await call('GET', '/api/products/0036000291452')).status, 404);
  for (const code of ['4901234567895', '49123456', 'abc', '%E0%A4%A']) {
    const { status, body } = await call('GET', `/api/products/${code}`);
    assert.deepEqual([status, body.error], [400, 'invalid']);
  }
});

test('lookups from one address are limited', async t => {
  const call = caller(
    await standInFor(t, { settings: { lookupsPerMinute: 1 } }),
  );
  assert.equal((await call('GET', '/api/products/4901234567894')).status, 200);
  const { status, headers } = await call('GET', '/api/products/4901234567894');
  assert.deepEqual([status, headers.get('Retry-After')], [429, '60']);
});

test('a name matches only whole, and only when its products agree', async t => {
  const standIn = await standInFor(t);
  const [cold, pain] = SAMPLE_PRODUCTS;
  productStore(standIn.db).save({ ...cold, code: '9521000000018' });
  productStore(standIn.db).save({
    ...pain,
    code: '9521000000025',
    effects: 'Other',
  });
  const names = ['ＳＡＭＰＬＥ cold  tablets', 'Sample Cold', pain.name];
  const { body } = await caller(standIn)('POST', '/api/products/match', {
    names,
  });
  assert.deepEqual(body.matches, [
    { effects: cold.effects, precautions: '' },
    null,
    null,
  ]);
});

test('every sample product has a valid code and can be saved in a notebook', () => {
  for (const { code, ...details } of SAMPLE_PRODUCTS) {
    assert.ok(isEan13(code));
    assert.deepEqual(productDetails.parse(details), details);
  }
});

test('pharmacies are listed by name, with whether they take prescriptions', async t => {
  const { call } = await makePatient(await standInFor(t));
  assert.deepEqual(
    (await call('GET', '/api/pharmacies')).body.pharmacies,
    SAMPLE_PHARMACIES.toSorted((a, b) => a.name.localeCompare(b.name)),
  );
});
