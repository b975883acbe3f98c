import { Router } from 'express';
import * as z from 'zod';
import { readTypedCode } from '../../rules/ean13.js';
import * as field from '../../rules/fields.js';
import { HttpError } from '../http/errors.js';
import { addressLimit } from '../http/limits.js';
import { parseBody } from '../http/parse.js';
import { productStore } from './store.js';

const matchSchema = z.object({
  names: z.array(field.name).max(200, 'Match up to 200 names at a time.'),
});

export const productRoutes = ({ db, settings }) => {
  const products = productStore(db);
  const limited = addressLimit(settings.lookupsPerMinute);
  const router = Router();

  router.get('/products/:code', limited, (req, res) => {
    const json = products.jsonOf(readTypedCode(req.params.code));
    if (!json) {
      throw new HttpError(404, 'not_found', 'No product has this barcode.');
    }
    res.setHeader('Content-Type', 'application/json; charset=utf-8').end(json);
  });

  // A POST, so that the names of someone's medicines stay out of proxy logs.
  router.post('/products/match', limited, (req, res) => {
    const { names } = parseBody(matchSchema, req);
    res.json({ matches: names.map(products.textsNamed) });
  });

  return router;
};
