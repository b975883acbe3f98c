import { useCallback } from 'react';
import { useServerData } from '../../../hooks/useServerData';
import { readDispensingOf } from '../../../redux/thunks/importing';

/** As useServerData, for the dispensing that a medicine came with, if any. */
export const useDispensing = ({ dispensingId, dispensedOn }) =>
  useServerData(
    useCallback(
      () => async dispatch =>
        dispensingId &&
        dispatch(readDispensingOf({ dispensingId, dispensedOn })),
      [dispensingId, dispensedOn],
    ),
  );
