import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectOwner } from '../../../redux/slices/sessionSlice';
import { watchTaps } from '../../../reminders/taps';

/** Opens the tab that a tapped notification is about. */
export const ReminderHost = () => {
  const navigation = useNavigation();
  const current = useSelector(selectOwner);
  useEffect(
    () =>
      watchTaps(({ owner = current, ...tab }) => {
        if (owner === current) {
          navigation.navigate('Tabs', tab, { pop: true });
        }
      }),
    [navigation, current],
  );
  return null;
};
