export const randomUUID = () => window.crypto.randomUUID();
