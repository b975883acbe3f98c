import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { countOf } from '../../../../rules/wording';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/FieldFrame';
import { Card } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { toast } from '../../../components/toast';
import { useTask } from '../../../hooks/useTask';
import { selectWaiting } from '../../../redux/slices/dispensingsSlice';
import { selectAccount } from '../../../redux/slices/sessionSlice';
import { pullDispensings } from '../../../redux/thunks/dispensings';
import { DispensingNotices } from './DispensingNotices';

const TITLE = 'From your pharmacy';

const Locked = ({ step, route }) => {
  const navigation = useNavigation();
  return (
    <Card title={TITLE}>
      <Text tone="muted">
        {step}, and medicines from our pharmacies arrive here by themselves.
      </Text>
      <Button
        kind="outline"
        icon="lock-outline"
        title={`${step} to import`}
        onPress={() => navigation.navigate(route)}
      />
    </Card>
  );
};

export const PharmacyImport = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const account = useSelector(selectAccount);
  const check = useTask(
    async () => {
      const added = await dispatch(pullDispensings());
      if (added > 0) {
        toast(`${countOf(added, 'medicine')} imported`);
      } else if (selectWaiting(store.getState()).length === 0) {
        toast('No new medicines');
      }
    },
    { inline: true },
  );

  if (!account) {
    return <Locked step="Sign in" route="SignIn" />;
  }
  if (!account.memberNo) {
    return <Locked step="Link your member number" route="LinkMember" />;
  }
  return (
    <Card title={TITLE}>
      <DispensingNotices />
      <FieldError>{check.error}</FieldError>
      <Button
        kind="outline"
        icon="refresh"
        title="Check for new medicines"
        busy={check.busy}
        onPress={check.run}
      />
    </Card>
  );
};
