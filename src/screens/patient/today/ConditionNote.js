import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { conditionNote } from '../../../../rules/fields';
import { LIMITS } from '../../../../rules/limits';
import { noteId } from '../../../../rules/records';
import { characterCount, withThousands } from '../../../../rules/text';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Card, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { toastError } from '../../../components/toast';
import { useTask } from '../../../hooks/useTask';
import { selectDays } from '../../../redux/slices/notebookSlice';
import { readLongNote, saveNote } from '../../../redux/thunks/notes';

/** Saves as it is typed. Give it the date as its key, so that text never moves to another day. */
export const ConditionNote = ({ date }) => {
  const dispatch = useDispatch();
  const saved = useSelector(
    state => selectDays(state)[date]?.[noteId(date)]?.text ?? '',
  );
  // What is in the field but not in the note; null when they agree.
  const [unsaved, setUnsaved] = useState(null);
  const latest = useRef(null);

  useEffect(() => {
    dispatch(readLongNote(date)).then(long => {
      if (long !== null && latest.current === null) {
        setUnsaved(long);
      }
    }, toastError);
  }, [date, dispatch]);

  // Keys pressed during a write are picked up by the next turn of the loop.
  const save = useTask(async () => {
    let written;
    while (written !== latest.current) {
      written = latest.current;
      await dispatch(saveNote(date, written));
    }
    if (conditionNote.safeParse(written).success) {
      setUnsaved(null);
    }
  });
  const type = text => {
    latest.current = text;
    setUnsaved(text);
    save.run();
  };

  const text = unsaved ?? saved;
  const tooLong = conditionNote.safeParse(text).error?.issues[0].message;
  return (
    <Card gap={6}>
      <TextField
        label="Condition note"
        placeholder="How do you feel? Any changes or side effects?"
        multiline
        value={text}
        onChange={type}
        error={tooLong ? `Not saved. ${tooLong}` : save.error && 'Not saved.'}
      />
      <Row spread>
        <Text kind="detail" tone="good" bold>
          {unsaved === null && saved !== '' ? 'Saved' : ''}
        </Text>
        <Text kind="detail" tone={tooLong ? 'bad' : 'muted'}>
          {withThousands(characterCount(text))} /{' '}
          {withThousands(LIMITS.conditionNote)}
        </Text>
      </Row>
      {save.error && <Button kind="outline" title="Retry" onPress={save.run} />}
    </Card>
  );
};
