export const RETURN_TO = 'web';

/** Leaves the page. It resolves only if Back brings this same page to life again. */
export const visitIdService = url =>
  new Promise(resolve => {
    window.addEventListener('pageshow', () => resolve(null), { once: true });
    window.location.assign(url);
  });

export const watchReturnLinks = onLink => {
  const { pathname, href } = window.location;
  if (pathname === '/signed-in') {
    window.history.replaceState(null, '', '/');
    onLink(href);
  }
  return () => {};
};
