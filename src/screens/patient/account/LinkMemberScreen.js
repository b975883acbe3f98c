import { useDispatch } from 'react-redux';
import { memberLinkSchema } from '../../../../rules/account';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/form/FormField';
import { Card } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { toast } from '../../../components/toast';
import { useServerForm } from '../../../hooks/useServerForm';
import { linkMember } from '../../../redux/thunks/account';

export const LinkMemberScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { control, setFocus, submit } = useServerForm(
    memberLinkSchema,
    { memberNo: '', birthDate: '' },
    async member => {
      await dispatch(linkMember(member));
      toast('Your membership is linked.');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );

  return (
    <Screen title="Link your membership">
      <Card>
        <Text>
          Once it is linked, medicines from our pharmacies come into your record
          by themselves.
        </Text>
        <FormField
          control={control}
          name="memberNo"
          label="Member number"
          hint="It is on your pharmacy member card"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('birthDate')}
        />
        <FormField
          control={control}
          name="birthDate"
          label="Date of birth"
          hint="Year, month, day, such as 1950-03-28"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => submit.run()}
        />
        {submit.error && <Notice tone="bad">{submit.error}</Notice>}
        <Button title="Link" busy={submit.busy} onPress={submit.run} />
        <Button kind="plain" title="Not now" onPress={navigation.goBack} />
      </Card>
    </Screen>
  );
};
