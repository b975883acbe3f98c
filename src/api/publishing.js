import { server } from './client';

export const postFindPatient = memberNo =>
  server.post('/dispensings/find-patient', { memberNo });

export const getRecentDispensings = () => server.get('/dispensings/recent');

export const postDispensing = draft => server.post('/dispensings', draft);

export const postWithdrawal = id => server.post(`/dispensings/${id}/withdraw`);
