import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { LIMITS } from '../../../../rules/limits';
import {
  requestFormSchema,
  requestFormValues,
  WHEN_READY,
} from '../../../../rules/prescription';
import { Button } from '../../../components/Button';
import { Choices } from '../../../components/form/Choices';
import { DateField, TimeField } from '../../../components/form/DateTimeField';
import { FieldError } from '../../../components/form/FieldFrame';
import { FormField } from '../../../components/form/FormField';
import { Card, Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { randomUUID } from '../../../device/uuid';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTask } from '../../../hooks/useTask';
import { selectNow, selectZone } from '../../../redux/slices/deviceSlice';
import { selectRequest } from '../../../redux/slices/prescriptionsSlice';
import { queueRequest } from '../../../redux/thunks/sending';
import { PhotosField, useAddPhotos } from './PhotosField';

const WHENS = [
  { value: 'soon', label: WHEN_READY },
  { value: 'at', label: 'At a time I choose' },
];

const PharmacyField = ({ value, error, onChoose }) => (
  <Column>
    {value && (
      <Column gap={0}>
        <Text bold>{value.name}</Text>
        {value.hours ? <Text tone="muted">{value.hours}</Text> : null}
      </Column>
    )}
    <Button
      kind="outline"
      icon="store-search-outline"
      title={value ? 'Change pharmacy' : 'Choose a pharmacy'}
      onPress={onChoose}
    />
    <FieldError>{error}</FieldError>
  </Column>
);

/** A new request, or with the param `draftId`, one that came back unsent. */
export const NewRequestScreen = ({ navigation, route }) => {
  const { draftId, pharmacy } = route.params ?? {};
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const zone = useSelector(selectZone);
  const draft = useSelector(state => selectRequest(state, draftId));
  const [id] = useState(() => draftId ?? randomUUID());
  const form = useForm({
    defaultValues: requestFormValues(draft, now, zone),
    resolver: zodResolver(requestFormSchema(now, zone)),
  });
  const { control, formState, setValue, clearErrors } = form;
  const [when, date] = form.watch(['pickup.when', 'pickup.date']);
  const adding = useAddPhotos(form);
  const allowLeaving = useLeaveGuard(formState.isDirty);

  useEffect(() => {
    if (pharmacy) {
      setValue('pharmacy', pharmacy, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [pharmacy, setValue]);

  // "That time has passed" stands by the time, but either of these can mend it.
  useEffect(() => {
    clearErrors('pickup');
  }, [when, date, clearErrors]);

  const send = useTask(
    form.handleSubmit(async fields => {
      await dispatch(queueRequest(id, fields));
      allowLeaving();
      navigation.popToTop();
    }),
    { inline: true },
  );

  return (
    <Screen
      title="New prescription"
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Text center bold tone="bad" aria-live="polite">
              Not sent yet. Check what is marked in red.
            </Text>
          )}
          <FieldError>{send.error}</FieldError>
          <Button
            title="Send"
            disabled={adding.busy}
            busy={send.busy}
            onPress={send.run}
          />
        </>
      }
    >
      {draft?.problem && (
        <Notice title="Why it was not sent">{draft.problem}</Notice>
      )}
      <Card title="1. Photos">
        <FormField
          as={PhotosField}
          name="photos"
          control={control}
          adding={adding}
        />
      </Card>
      <Card title="2. Pharmacy">
        <FormField
          as={PharmacyField}
          name="pharmacy"
          control={control}
          onChoose={() => navigation.navigate('PharmacyPicker')}
        />
      </Card>
      <Card title="3. Pickup">
        <FormField
          as={Choices}
          name="pickup.when"
          control={control}
          label="Preferred pickup time"
          options={WHENS}
        />
        {when === 'at' && (
          <>
            <FormField
              as={DateField}
              name="pickup.date"
              control={control}
              label="Pickup date"
            />
            <FormField
              as={TimeField}
              name="pickup.time"
              control={control}
              label="Pickup time"
            />
          </>
        )}
        <FormField
          name="note"
          control={control}
          label="Note"
          hint={`For the pharmacist. Up to ${LIMITS.requestNote} characters.`}
          multiline
        />
      </Card>
    </Screen>
  );
};
