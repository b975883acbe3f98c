import { useRef, useState } from 'react';
import { toastError } from '../components/toast';
import { explain } from '../utils/explain';

/**
 * Wraps what a button does. `run` ignores a second press while `busy`. A
 * failure is shown as a toast, or with `inline` is left in `error` to be shown in place.
 */
export const useTask = (task, { inline = false } = {}) => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  const run = async (...args) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await task(...args);
    } catch (failure) {
      setError(explain(failure));
      if (!inline) {
        toastError(failure);
      }
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  return { run, busy, error };
};
