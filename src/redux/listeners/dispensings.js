export const startDispensingListeners = () => {};
