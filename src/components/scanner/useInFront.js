import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Whether this screen is the one in front, in an app that is open. */
export const useInFront = () => {
  const [appOpen, setAppOpen] = useState(true);
  useEffect(() => {
    const watch = AppState.addEventListener('change', state =>
      setAppOpen(state === 'active'),
    );
    return () => watch.remove();
  }, []);
  return useIsFocused() && appOpen;
};
