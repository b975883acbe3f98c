import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

const RETURN_LINK = 'app.medicinehistory.tracker://signed-in';

export const RETURN_TO = 'app';

/** Resolves to the return link, or to null if the browser closed without one. */
export const visitIdService = async url => {
  const result = await openAuthSessionAsync(url, RETURN_LINK, {
    // On iOS this leaves no cookie behind, and skips the system's own question.
    preferEphemeralSession: true,
  });
  return result.url ?? null;
};

/**
 * Calls back with return links that `visitIdService` may miss: Android can
 * report a dismissal first, or end the app meanwhile. Returns a way to stop.
 */
export const watchReturnLinks = onLink => {
  const pass = url => url?.startsWith(RETURN_LINK) && onLink(url);
  const passInitial = async () => pass(await Linking.getInitialURL());
  passInitial();
  const links = Linking.addEventListener('url', ({ url }) => pass(url));
  return () => links.remove();
};
