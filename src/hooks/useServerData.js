import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { explain } from '../utils/explain';

/**
 * Dispatches `load()` when the screen comes to the front, and keeps the result
 * in the screen's memory alone. With `refreshMs` it loads again and again,
 * until the result is null. A failure sets `error` and leaves the last `data`.
 */
export const useServerData = (load, refreshMs) => {
  const dispatch = useDispatch();
  const [state, setState] = useState({ data: undefined, error: null });
  const reader = useRef(null);

  useFocusEffect(
    useCallback(() => {
      let latest;
      let timer;
      const read = async () => {
        clearTimeout(timer);
        const reading = dispatch(load()).then(
          data => ({ data, error: null }),
          failure => ({ error: explain(failure) }),
        );
        latest = reading;
        const result = await reading;
        if (latest === reading) {
          setState(before => ({ ...before, ...result }));
          if (refreshMs && result.data !== null) {
            timer = setTimeout(read, refreshMs);
          }
        }
      };
      reader.current = read;
      read();
      return () => {
        reader.current = null;
        latest = null;
        clearTimeout(timer);
      };
    }, [dispatch, load, refreshMs]),
  );

  return { ...state, retry: () => reader.current?.() };
};
