import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Failure } from '../../../components/Failure';
import { Card } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { selectAccount } from '../../../redux/slices/sessionSlice';
import {
  exportBackup,
  exportHistory,
  previewBackup,
} from '../../../redux/thunks/backup';
import { RestoreSheet } from './RestoreSheet';
import { useProgressTask } from './useProgressTask';

export const DataCard = () => {
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);
  const { run, progress, error } = useProgressTask();
  const [preview, setPreview] = useState(null);

  const exporting = thunk => () =>
    run('Preparing the file', report => dispatch(thunk(report)));
  const chooseBackup = () =>
    run('Checking the backup', async report =>
      setPreview(await dispatch(previewBackup(report))),
    );

  return (
    <Card title="Your data">
      {!account && (
        <Text tone="muted">
          Without an account, your record is on this device alone. If you lose
          it, a backup file is your only copy.
        </Text>
      )}
      {progress && <ProgressBar {...progress} />}
      {error && <Failure error={error} />}
      <ListRow
        icon="tray-arrow-down"
        title="Export backup"
        detail="Your whole record, as one file"
        onPress={exporting(exportBackup)}
      />
      <ListRow
        icon="table"
        title="Export dose history"
        detail="A CSV file for a spreadsheet"
        onPress={exporting(exportHistory)}
      />
      <ListRow
        icon="backup-restore"
        title="Restore from backup"
        detail="You see what is in it first"
        onPress={chooseBackup}
      />
      {preview && (
        <RestoreSheet preview={preview} onClose={() => setPreview(null)} />
      )}
    </Card>
  );
};
