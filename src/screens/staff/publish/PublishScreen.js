import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { findPatientSchema } from '../../../../rules/publishing';
import { Button } from '../../../components/Button';
import { EmptyCard } from '../../../components/EmptyCard';
import { FormField } from '../../../components/form/FormField';
import { Card } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { Screen } from '../../../components/Screen';
import { Heading } from '../../../components/Text';
import { useServerData } from '../../../hooks/useServerData';
import { useTask } from '../../../hooks/useTask';
import { findPatient, loadPublished } from '../../../redux/thunks/publishing';
import { PublishedList } from './PublishedList';

export const PublishScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const recent = useServerData(loadPublished);
  const form = useForm({
    defaultValues: { memberNo: '' },
    resolver: zodResolver(findPatientSchema),
  });
  const find = useTask(
    async ({ memberNo }) => {
      await dispatch(findPatient(memberNo));
      form.reset();
      navigation.navigate('PublishDispensing', { memberNo });
    },
    { inline: true },
  );
  const submit = form.handleSubmit(find.run);

  return (
    <Screen title="Publish" onRefresh={recent.retry}>
      <Card title="Who is it for?">
        <FormField
          control={form.control}
          name="memberNo"
          label="Member number"
          hint="The whole number, from the patient's card."
          error={form.formState.errors.memberNo?.message ?? find.error}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          onSubmitEditing={submit}
        />
        <Button title="Find patient" busy={find.busy} onPress={submit} />
      </Card>
      <Heading>Recent dispensings</Heading>
      {(recent.error || !recent.data) && <Loading {...recent} />}
      {recent.data?.length === 0 && (
        <EmptyCard icon="send-outline" title="Nothing published yet">
          What you publish goes straight into the patient's medicine record.
        </EmptyCard>
      )}
      {recent.data && (
        <PublishedList dispensings={recent.data} onChange={recent.retry} />
      )}
    </Screen>
  );
};
