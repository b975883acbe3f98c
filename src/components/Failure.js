import { useDispatch, useSelector } from 'react-redux';
import { DAMAGED, describeDamage } from '../../rules/damage';
import { useTask } from '../hooks/useTask';
import { selectOwner } from '../redux/slices/sessionSlice';
import { readDamage, setDamageAside } from '../redux/thunks/damage';
import { ask } from './modals/ask';
import { Notice } from './Notice';

/** An error's message with the ways on: any `retry`, and for a damaged record, going on without that part. */
export const Failure = ({ error, retry }) => {
  const dispatch = useDispatch();
  const isDamage = useSelector(selectOwner) && error === DAMAGED;
  const goOn = useTask(async () => {
    const sure = await ask({
      title: 'Set the damaged part aside?',
      message: describeDamage(await dispatch(readDamage())),
      yes: 'Set aside',
      danger: true,
    });
    if (sure) {
      await dispatch(setDamageAside());
      retry?.();
    }
  });
  const actions = [
    retry && { title: 'Retry', onPress: retry },
    isDamage && { title: 'Go on without it', onPress: goOn.run },
  ];
  return (
    <Notice tone="bad" actions={actions.filter(Boolean)}>
      {error}
    </Notice>
  );
};
