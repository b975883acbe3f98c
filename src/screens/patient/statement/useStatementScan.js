import { useReducer } from 'react';
import { Platform } from 'react-native';
import { UnreadableCode } from '../../../../rules/statement/rows';
import { addCode } from '../../../../rules/statement/scan';
import { statementIn } from '../../../../rules/statement/statement';
import { explain } from '../../../utils/explain';

const START = { scan: null, statement: null, error: null, round: 0 };

// The scanner reports a code once. A new `round` has it read them all again.
const withCode = (state, code) => {
  let scan;
  try {
    scan = addCode(state.scan, code, { seesSequence: Platform.OS === 'web' });
    if (scan === state.scan) {
      return state;
    }
    // A code that was refused for coming too soon may be the next one wanted.
    const round = state.round + (state.error && scan.total === null ? 1 : 0);
    return { scan, statement: statementIn(scan), error: null, round };
  } catch (failure) {
    // A stray code leaves the others standing; a fault in the statement itself does not.
    const isSpoiled = Boolean(scan) || failure instanceof UnreadableCode;
    return { ...state, error: explain(failure), isSpoiled };
  }
};

const reducer = (state, { type, code }) => {
  if (type === 'restart') {
    return { ...START, round: state.round + 1 };
  }
  if (type === 'more') {
    return { ...state, statement: null };
  }
  return state.statement || state.isSpoiled ? state : withCode(state, code);
};

/** Gives { scan, statement, error, isSpoiled, round } and what moves it on. */
export const useStatementScan = () => {
  const [state, dispatch] = useReducer(reducer, START);
  return {
    ...state,
    onCode: code => dispatch({ code }),
    restart: () => dispatch({ type: 'restart' }),
    scanMore: () => dispatch({ type: 'more' }),
  };
};
