import { getCalendars } from 'expo-localization';
import { knownZone } from '../../rules/dates';

// Hermes keeps the zone that it started with, so ask the OS each time.
export const currentZone = () =>
  knownZone(
    getCalendars()[0].timeZone ?? '',
    Date.now(),
    new Date().getTimezoneOffset(),
  );
