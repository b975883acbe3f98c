export const pullDispensings = () => async () => {};
