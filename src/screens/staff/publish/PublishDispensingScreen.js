import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { formatDate } from '../../../../rules/dates';
import { checked } from '../../../../rules/fields';
import { publishSchema } from '../../../../rules/publishing';
import { countOf } from '../../../../rules/wording';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateTimeField';
import { FieldError } from '../../../components/form/FieldFrame';
import { FormField } from '../../../components/form/FormField';
import { Card } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { ask } from '../../../components/modals/ask';
import { Screen } from '../../../components/Screen';
import { Heading } from '../../../components/Text';
import { toast } from '../../../components/toast';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServerData } from '../../../hooks/useServerData';
import { useTask } from '../../../hooks/useTask';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  findPatient,
  publishDispensing,
} from '../../../redux/thunks/publishing';
import { newId } from '../../../utils/newId';
import { PatientCard } from '../PatientCard';
import { DraftLines } from './DraftLines';
import { PublishedList } from './PublishedList';

const headingSchema = publishSchema.pick({
  dispensedOn: true,
  prescriberName: true,
});

/** Opened with { memberNo }. The lines join the params, as the line's screen hands them back. */
export const PublishDispensingScreen = ({ navigation, route }) => {
  const { memberNo, lines = [] } = route.params;
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const found = useServerData(
    useCallback(() => findPatient(memberNo), [memberNo]),
  );
  const { patient, dispensings } = found.data ?? {};
  const [key] = useState(newId);
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues: { dispensedOn: today, prescriberName: '' },
    resolver: zodResolver(headingSchema),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty || lines.length > 0);

  const publish = useTask(
    async heading => {
      const draft = checked(publishSchema, {
        ...heading,
        key,
        memberNo,
        lines,
      });
      const sure = await ask({
        icon: 'account-check-outline',
        title: `Publish to ${patient.name}?`,
        message: `Born ${formatDate(patient.birthDate)}, member ${memberNo}. Their app will import ${countOf(lines.length, 'medicine')}.`,
        yes: 'Publish',
      });
      if (sure) {
        await dispatch(publishDispensing(draft)).catch(failure => {
          // An earlier try may have arrived; the list below then shows it.
          found.retry();
          throw failure;
        });
        toast(`Published to ${patient.name}`);
        allowLeaving();
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    },
    { inline: true },
  );

  const enterLine = place =>
    navigation.navigate('DispensingLine', {
      lines,
      place,
      startDate: getValues('dispensedOn') || today,
    });

  if (!patient) {
    return (
      <Screen title="Publish dispensing">
        <Loading {...found} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Publish dispensing"
      footer={
        <>
          <FieldError>{publish.error}</FieldError>
          <Button
            title="Publish"
            busy={publish.busy}
            disabled={lines.length === 0}
            onPress={handleSubmit(publish.run)}
          />
        </>
      }
    >
      <PatientCard patient={patient} />
      <Card>
        <FormField
          as={DateField}
          control={control}
          name="dispensedOn"
          label="Dispensed on"
        />
        <FormField control={control} name="prescriberName" label="Prescriber" />
      </Card>
      <DraftLines
        lines={lines}
        locked={publish.busy}
        onEnter={enterLine}
        onChange={left => navigation.setParams({ lines: left })}
      />
      {dispensings.length > 0 && <Heading>Already published</Heading>}
      <PublishedList dispensings={dispensings} onChange={found.retry} />
    </Screen>
  );
};
