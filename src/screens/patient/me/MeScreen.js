import { useSelector } from 'react-redux';
import { Card } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { selectAllergies } from '../../../redux/slices/notebookSlice';
import { AccountActions } from '../account/AccountActions';
import { ProfileCard } from '../account/ProfileCard';
import { DataCard } from './DataCard';

export const MeScreen = ({ navigation }) => {
  const allergies = useSelector(selectAllergies);
  const open = route => () => navigation.navigate(route);
  return (
    <Screen title="Me">
      <ProfileCard />
      <Card>
        <ListRow
          icon="allergy"
          title="Allergies"
          detail={allergies || 'Not entered'}
          onPress={open('Allergies')}
        />
        <ListRow
          icon="bell-outline"
          title="Reminders"
          detail="Times, snooze and a test"
          onPress={open('Reminders')}
        />
        <ListRow
          icon="account-eye-outline"
          title="Share with pharmacist"
          detail="Show a code at the counter"
          onPress={open('Share')}
        />
      </Card>
      <DataCard />
      <AccountActions />
    </Screen>
  );
};
