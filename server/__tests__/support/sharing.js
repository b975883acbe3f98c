export const ZONE = 'Asia/Tokyo';

export const newCode = async ({ call }, zone = ZONE) =>
  (await call('POST', '/api/share', { zone })).body.share.code;

export const enterCode = ({ call }, code) =>
  call('POST', '/api/shared-records', { code });

export const readShared = ({ call }, id) =>
  call('GET', `/api/shared-records/${id}`);

/** The patient shows a code and staff enter it. Gives the id to read the record by. */
export const shareWith = async (patient, staff, zone) =>
  (await enterCode(staff, await newCode(patient, zone))).body.id;
