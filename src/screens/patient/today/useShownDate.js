import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * The date that Today shows, and a way to change it. `params.date` comes from a
 * reminder. It returns to today at midnight and when the app is put away, so
 * that nobody comes back to the wrong day's doses.
 */
export const useShownDate = (today, params) => {
  const [picked, setPicked] = useState({});
  const pick = date => setPicked({ date, on: today, params });
  if (params !== picked.params) {
    pick(params?.date);
  }

  useEffect(() => {
    const watch = AppState.addEventListener('change', state => {
      if (state === 'background') {
        setPicked(earlier => ({ params: earlier.params }));
      }
    });
    return () => watch.remove();
  }, []);

  return [(picked.on === today && picked.date) || today, pick];
};
