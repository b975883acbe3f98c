import { server } from './client';

export const getPharmacies = owner => server.get('/pharmacies', { owner });
