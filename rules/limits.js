const MB = 1024 * 1024;

export const LIMITS = {
  runningMedicines: 50,
  timesADay: 8,
  dose: 100,
  days: 365,
  quantity: 100000,
  daysAhead: 14,
  // Lengths of text, in code points.
  name: 200,
  unit: 20,
  slotLabel: 30,
  freeText: 2000,
  conditionNote: 1000,
  requestNote: 200,
  statementParts: 16,
  statementBytes: 64 * 1024,
  syncBatch: 500,
  jsonBodyBytes: 2 * MB,
  backupBytes: 50 * MB,
  operatorCsvBytes: 200 * MB,
};
