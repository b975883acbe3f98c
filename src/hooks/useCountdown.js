import moment from 'moment-timezone';
import { useEffect, useReducer } from 'react';

/** The time until an instant on this device's clock, such as "9:59"; null once it has come. */
export const useCountdown = endsAt => {
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  const left = endsAt - Date.now();

  useEffect(() => {
    const timer = left > 0 && setTimeout(tick, left % 1000 || 1000);
    return () => clearTimeout(timer);
  });

  return left > 0
    ? moment.utc(Math.ceil(left / 1000) * 1000).format('m:ss')
    : null;
};
