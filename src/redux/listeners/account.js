export const startAccountListeners = () => {};
