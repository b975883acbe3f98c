import moment from 'moment-timezone';

export const currentZone = () => moment.tz.guess(true);
