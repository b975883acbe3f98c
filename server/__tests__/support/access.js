// The status that each caller gets from a route. `patient` owns whatever the
// row's request names, and `staff` work at the store that it was sent to.

export const forAnyone = status => ({
  noToken: status,
  expired: status,
  patient: status,
  otherPatient: status,
  staff: status,
  otherStaff: status,
});

export const forSignedIn = status => ({
  ...forAnyone(status),
  noToken: 401,
  expired: 401,
});

export const forPatients = (patient, otherPatient = patient) => ({
  ...forSignedIn(403),
  patient,
  otherPatient,
});

export const forStaff = (staff, otherStaff = staff) => ({
  ...forSignedIn(403),
  staff,
  otherStaff,
});
