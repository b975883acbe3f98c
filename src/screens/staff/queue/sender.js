/** An account has a name only through its linked member. */
export const senderOf = request =>
  request.patientName ?? 'Patient with no member number';
