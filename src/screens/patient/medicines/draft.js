import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { readLocal, writeLocal } from '../../../redux/thunks/notebook';

// A draft is only a spare copy of what is on screen, so failing to keep it stops nothing.
const ignore = () => {};

/**
 * Keeps what is typed in a form on the device, in case the app is closed before
 * it is saved. A draft is brought back only into a form with the same `basis`.
 */
export const useDraft = (form, name, basis = null) => {
  const dispatch = useDispatch();
  const [restored, setRestored] = useState(false);
  const key = `draft/${name}`;
  const forget = useCallback(
    () => dispatch(writeLocal(key, null)).catch(ignore),
    [dispatch, key],
  );
  const { reset, subscribe } = form;

  useEffect(() => {
    let touched = false;
    dispatch(readLocal(key)).then(draft => {
      if (draft?.basis === basis && !touched) {
        reset(draft.values, { keepDefaultValues: true });
        setRestored(true);
      }
    }, ignore);
    return subscribe({
      formState: { values: true },
      callback: ({ name: changed, values }) => {
        if (changed) {
          touched = true;
          dispatch(writeLocal(key, { basis, values })).catch(ignore);
        }
      },
    });
  }, [basis, dispatch, key, reset, subscribe]);

  const startOver = () => {
    reset();
    setRestored(false);
    forget();
  };
  return { restored, forget, startOver };
};

export const DraftNotice = ({ draft }) =>
  draft.restored && (
    <Notice
      icon="history"
      actions={[{ title: 'Start over', onPress: draft.startOver }]}
    >
      This is what you typed last time. It has not been saved yet.
    </Notice>
  );
