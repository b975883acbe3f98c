import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout';
import { Person } from '../../components/Person';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTask } from '../../hooks/useTask';
import { selectAccount } from '../../redux/slices/sessionSlice';
import { signOut } from '../../redux/thunks/account';

export const StaffAccountScreen = () => {
  const dispatch = useDispatch();
  const { storeName, email } = useSelector(selectAccount);
  const leave = useTask(() => dispatch(signOut()));
  return (
    <Screen title="Account">
      <Card>
        <Person icon="store-outline" name={storeName} detail={email} />
        <Text tone="muted">
          This account opens patients' prescriptions and records. Sign out when
          you leave the counter.
        </Text>
        <Button
          kind="outline"
          icon="logout"
          title="Sign out"
          busy={leave.busy}
          onPress={leave.run}
        />
      </Card>
    </Screen>
  );
};
