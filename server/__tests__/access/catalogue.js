import { forAnyone, forSignedIn } from '../support/access.js';

export default [
  { route: 'GET /api/health', statuses: forAnyone(200) },
  {
    route: 'GET /api/products/:code',
    request: () => ({ path: '/api/products/4901234567894' }),
    statuses: forAnyone(200),
  },
  {
    route: 'POST /api/products/match',
    request: () => ({ body: { names: ['Sample Cold Tablets'] } }),
    statuses: forAnyone(200),
  },
  { route: 'GET /api/pharmacies', statuses: forSignedIn(200) },
];
