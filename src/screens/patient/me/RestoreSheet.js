import { useDispatch, useSelector } from 'react-redux';
import { formatDate, localDate, localTime } from '../../../../rules/dates';
import { countOf, listOf } from '../../../../rules/wording';
import { Button } from '../../../components/Button';
import { Fact } from '../../../components/layout';
import { Sheet } from '../../../components/modals/Sheet';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { toast } from '../../../components/toast';
import { selectZone } from '../../../redux/slices/deviceSlice';
import { restoreBackup } from '../../../redux/thunks/backup';
import { useProgressTask } from './useProgressTask';

const describe = ({ medicines, marks, notes }) =>
  listOf([
    countOf(medicines, 'medicine'),
    countOf(marks, 'marked dose'),
    countOf(notes, 'note'),
  ]);

export const RestoreSheet = ({ preview, onClose }) => {
  const dispatch = useDispatch();
  const zone = useSelector(selectZone);
  const { run, busy, progress, error } = useProgressTask();
  const { exportedAt, holds, brings, doubled, changes } = preview;

  const restore = () =>
    run('Restoring', async report => {
      await dispatch(restoreBackup(preview, report));
      toast('Backup restored');
      onClose();
    });

  return (
    <Sheet title="Restore this backup?" onClose={() => busy || onClose()}>
      <Fact label="Saved on">
        {formatDate(localDate(exportedAt, zone))} at{' '}
        {localTime(exportedAt, zone)}
      </Fact>
      <Fact label="It holds">{describe(holds)}</Fact>
      {changes.length === 0 ? (
        <Notice tone="good">Everything in it is already on this device.</Notice>
      ) : (
        <>
          <Fact label="New to this device">
            {describe(brings)}, with any newer schedules and settings
          </Fact>
          <Text tone="muted">
            It is merged with your record. Whatever is newer here is kept.
          </Text>
          {doubled.length > 0 && (
            <Notice
              tone="bad"
              title={`Will be listed twice: ${listOf(doubled)}`}
            >
              This device and the backup each have an entry. After restoring,
              stop one of the two, so that you do not take a double dose.
            </Notice>
          )}
          {progress && <ProgressBar {...progress} />}
          {error && <Notice tone="bad">{error}</Notice>}
          <Button title="Restore" busy={busy} onPress={restore} />
        </>
      )}
    </Sheet>
  );
};
