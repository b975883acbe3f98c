import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { datesBetween } from '../../rules/dates';
import { selectDays } from '../redux/slices/notebookSlice';
import { loadDays } from '../redux/thunks/notebook';
import { useLoad } from './useLoad';

/** Loads a range of days on demand. Gives { days, loaded, error, retry }. */
export const useDays = (from, to) => {
  const days = useSelector(selectDays);
  const loaded = datesBetween(from, to).every(date => days[date]);
  const load = useCallback(() => loadDays(from, to), [from, to]);
  return { days, ...useLoad(load, loaded) };
};
