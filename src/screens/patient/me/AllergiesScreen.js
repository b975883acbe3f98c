import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { checked, freeText } from '../../../../rules/fields';
import { allergiesRecord } from '../../../../rules/records';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Card } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTask } from '../../../hooks/useTask';
import { selectAllergies } from '../../../redux/slices/notebookSlice';
import { saveRecords } from '../../../redux/thunks/notebook';

export const AllergiesScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const saved = useSelector(selectAllergies);
  const [typed, setTyped] = useState(null);
  const text = typed ?? saved;
  const allowLeaving = useLeaveGuard(text !== saved);

  const save = useTask(
    async () => {
      if (text !== saved) {
        await dispatch(
          saveRecords([allergiesRecord(checked(freeText, text.trim()))]),
        );
      }
      allowLeaving();
      navigation.goBack();
    },
    { inline: true },
  );

  return (
    <Screen
      title="Allergies"
      footer={<Button title="Save" busy={save.busy} onPress={save.run} />}
    >
      <Card>
        <Text>
          List the medicines and foods that you react to, and what happened. If
          you have none, write "None", so that a pharmacist knows you were
          asked.
        </Text>
        <TextField
          label="Allergies"
          multiline
          value={text}
          error={save.error}
          onChange={setTyped}
        />
      </Card>
    </Screen>
  );
};
