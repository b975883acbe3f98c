export const watchConnection = onChange => {
  const watch = new AbortController();
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report, { signal: watch.signal });
  window.addEventListener('offline', report, { signal: watch.signal });
  report();
  return () => watch.abort();
};
