import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLoad } from '../../../hooks/useLoad';
import { selectNow, selectOnline } from '../../../redux/slices/deviceSlice';
import { lookUpProduct, recallProduct } from '../../../redux/thunks/products';

const isFinal = ({ outcome }) => ['found', 'notFound'].includes(outcome);

/**
 * What is known of a barcode. `product` is the master's, or until that comes
 * what the notebook remembers, or null. `outcome` is 'waiting', then that of
 * `lookUpProduct`. Spread `loading` on <Loading> until `isReady`.
 */
export const useProductLookup = code => {
  const dispatch = useDispatch();
  const [remembered, setRemembered] = useState();
  const [answer, setAnswer] = useState({ outcome: 'waiting', product: null });

  const recall = useCallback(
    () => async () => setRemembered(await dispatch(recallProduct(code))),
    [code, dispatch],
  );
  const loading = useLoad(recall, remembered !== undefined);

  const ask = useCallback(async () => {
    const latest = await dispatch(lookUpProduct(code));
    setAnswer(earlier => (isFinal(earlier) ? earlier : latest));
  }, [code, dispatch]);

  const isAnswered = isFinal(answer);
  const online = useSelector(selectOnline);
  const minute = useSelector(selectNow);
  useEffect(() => {
    if (!isAnswered) {
      ask();
    }
  }, [ask, isAnswered, online, minute]);

  const product = answer.product ?? remembered ?? null;
  return {
    code,
    product,
    outcome: answer.outcome,
    isAnswered,
    isReady:
      product !== null || (loading.loaded && answer.outcome !== 'waiting'),
    loading,
    ask,
  };
};
