import { Router } from 'express';
import { pharmacyStore } from './store.js';

export const pharmacyRoutes = ({ db, guards }) => {
  const pharmacies = pharmacyStore(db);
  return Router().get('/pharmacies', guards.signedIn, (req, res) =>
    res.json({ pharmacies: pharmacies.all() }),
  );
};
