// A tab's own secret hides the browser's, so staff and a patient can each have a tab.
const holderOf = name =>
  sessionStorage.getItem(name) === null ? localStorage : sessionStorage;

export const readSecret = async name =>
  JSON.parse(holderOf(name).getItem(name));

export const writeSecret = async (name, value, { thisTabOnly } = {}) =>
  (thisTabOnly ? sessionStorage : localStorage).setItem(
    name,
    JSON.stringify(value),
  );

export const removeSecret = async name => holderOf(name).removeItem(name);

/** Calls back when another tab changes the secret. Returns a way to stop. */
export const watchSecret = (name, onChange) => {
  const listener = ({ key }) => key === name && onChange();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
