import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyCard } from '../../../components/EmptyCard';
import { Screen } from '../../../components/Screen';
import { selectWaiting } from '../../../redux/slices/dispensingsSlice';
import { importWaiting } from '../../../redux/thunks/dispensings';
import { ImportPreview } from './ImportPreview';

const TITLE = 'From your pharmacy';

/** A published dispensing that needs the patient's answer. Route params: { id }. */
export const ReviewDispensingScreen = ({ route: { params } }) => {
  const dispatch = useDispatch();
  const waiting = useSelector(selectWaiting);
  const [dispensings, setDispensings] = useState(() =>
    waiting.filter(({ id }) => id === params.id),
  );

  const save = async answers => {
    const saved = await dispatch(importWaiting(params.id, answers));
    if (!saved) {
      setDispensings([]);
    }
    return saved;
  };

  return dispensings.length > 0 ? (
    <ImportPreview
      title={TITLE}
      patientName={dispensings[0].patientName}
      dispensings={dispensings}
      onSave={save}
    />
  ) : (
    <Screen title={TITLE}>
      <EmptyCard icon="check" title="Nothing is left to answer">
        This dispensing was withdrawn, or saved on another device. Go back to
        see what to take today.
      </EmptyCard>
    </Screen>
  );
};
