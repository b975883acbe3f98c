export const startProductListeners = () => {};
