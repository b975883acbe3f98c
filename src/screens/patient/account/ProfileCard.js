import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatDate } from '../../../../rules/dates';
import { Button } from '../../../components/Button';
import { LinkIdButton } from '../../../components/IdButton';
import { Card, Fact } from '../../../components/layout';
import { Person } from '../../../components/Person';
import { Text } from '../../../components/Text';
import { selectSession } from '../../../redux/slices/sessionSlice';

const Profile = ({ name, email, memberNo, birthDate, idLinked }) => {
  const navigation = useNavigation();
  return (
    <Card>
      <Person name={name ?? 'Your account'} detail={email} />
      <Fact label="Member number">{memberNo}</Fact>
      <Fact label="Date of birth">{birthDate && formatDate(birthDate)}</Fact>
      <Fact label="Third-party ID">{idLinked && 'Linked'}</Fact>
      {!memberNo && (
        <Button
          kind="outline"
          icon="card-account-details-outline"
          title="Link membership"
          onPress={() => navigation.navigate('LinkMember')}
        />
      )}
      {!idLinked && <LinkIdButton kind="outline" />}
    </Card>
  );
};

const SignedOut = ({ email }) => {
  const navigation = useNavigation();
  return (
    <Card>
      <Person name="Not signed in" detail={email} />
      <Text tone="muted">
        Sync is off, because a cloud copy has to belong to an account. Sign in
        to keep your record safe if this device is lost.
      </Text>
      <Button title="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
};

export const ProfileCard = () => {
  const { account, email } = useSelector(selectSession);
  return account ? <Profile {...account} /> : <SignedOut email={email} />;
};
