import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { daysFrom, formatDate } from '../../../../rules/dates';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { selectToday } from '../../../redux/slices/deviceSlice';
import { selectAccount } from '../../../redux/slices/sessionSlice';
import { importStatement } from '../../../redux/thunks/statements';
import { ImportPreview } from './ImportPreview';

const OLD_AFTER_DAYS = 30;

/** `onScanMore` is given where a first code cannot be told from a whole statement. */
export const StatementPreview = ({ statement, onScanMore }) => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const ownBirthDate = useSelector(selectAccount)?.birthDate;
  const [isWhole, setWhole] = useState(!onScanMore);
  const { patient, dispensings } = statement;
  const [{ dispensedOn }] = dispensings;

  const question = !isWhole && (
    <>
      <Text bold center>
        Are more codes printed?
      </Text>
      <Button kind="outline" title="Yes, scan the next" onPress={onScanMore} />
      <Button
        kind="outline"
        title="No, that is all"
        onPress={() => setWhole(true)}
      />
    </>
  );

  return (
    <ImportPreview
      title="Check and save"
      patientName={patient.name}
      dispensings={dispensings}
      question={question}
      onSave={async answers => {
        await dispatch(importStatement(dispensings, answers));
        return true;
      }}
    >
      {ownBirthDate &&
        patient.birthDate &&
        ownBirthDate !== patient.birthDate && (
          <Notice tone="bad" title="This may be someone else's statement">
            {`Its date of birth, ${formatDate(patient.birthDate)}, is not yours.`}
          </Notice>
        )}
      {daysFrom(dispensedOn, today) > OLD_AFTER_DAYS && (
        <Notice title="This is an old statement">
          Courses that have ended go under Finished. After saving, stop any
          others that you no longer take.
        </Notice>
      )}
    </ImportPreview>
  );
};
