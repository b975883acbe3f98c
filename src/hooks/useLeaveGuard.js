import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask } from '../components/modals/ask';

/** Asks before leaving a screen with unsaved input. Call the result once it is saved. */
export const useLeaveGuard = (hasInput, onDiscard) => {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(hasInput, async ({ data }) => {
    if (!saved.current) {
      const discard = await ask({
        title: 'Leave without saving?',
        message: 'What you entered here will be lost.',
        yes: 'Discard',
        no: 'Keep editing',
        danger: true,
      });
      if (!discard) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
};
