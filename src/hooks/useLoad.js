import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { explain } from '../utils/explain';

/** Dispatches `load()` whenever `loaded` is false. Spread the result on <Loading>. */
export const useLoad = (load, loaded) => {
  const dispatch = useDispatch();
  const [error, setError] = useState(null);
  const retry = useCallback(() => {
    setError(null);
    dispatch(load()).catch(failure => setError(explain(failure)));
  }, [dispatch, load]);

  useEffect(() => {
    if (!loaded) {
      retry();
    }
  }, [loaded, retry]);

  return { loaded, error: loaded ? null : error, retry };
};
