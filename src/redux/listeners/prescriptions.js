export const startPrescriptionListeners = () => {};
