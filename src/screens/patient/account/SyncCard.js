import { useDispatch, useSelector } from 'react-redux';
import { describeLastSync, describeWaiting } from '../../../../rules/sync';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Card, Column, Row } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useTask } from '../../../hooks/useTask';
import { selectToday, selectZone } from '../../../redux/slices/deviceSlice';
import { selectSync } from '../../../redux/slices/syncSlice';
import { syncNow } from '../../../redux/thunks/sync';

export const SyncCard = ({ canSync }) => {
  const dispatch = useDispatch();
  const { busy, share, error, syncedAt, waiting } = useSelector(selectSync);
  const today = useSelector(selectToday);
  const zone = useSelector(selectZone);
  // A failure comes back through the store, as it does for a sync that began by itself.
  const sync = useTask(() => dispatch(syncNow()), { inline: true });
  const isSynced = syncedAt !== null && waiting === 0 && !error;

  return (
    <Card title="Cloud copy">
      {share === null ? (
        <Row gap={12}>
          <Icon
            name={isSynced ? 'cloud-check-outline' : 'cloud-clock-outline'}
            tone={isSynced ? 'good' : 'accent'}
            size={28}
          />
          <Column grow gap={0}>
            <Text bold>{describeLastSync(syncedAt, { today, zone })}</Text>
            <Text tone="muted">{describeWaiting(waiting)}</Text>
          </Column>
        </Row>
      ) : (
        <ProgressBar label="Syncing your record" share={share} />
      )}
      {canSync && error && <Notice icon="cloud-off-outline">{error}</Notice>}
      {canSync && (
        <Button
          kind="outline"
          title="Sync now"
          busy={busy}
          onPress={sync.run}
        />
      )}
    </Card>
  );
};
