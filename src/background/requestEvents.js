export const registerEventFetch = () => {};
