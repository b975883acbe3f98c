import { useCallback, useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyCard } from '../../../components/EmptyCard';
import { Loading } from '../../../components/Loading';
import { RequestCard } from '../../../components/request/RequestCard';
import { Screen } from '../../../components/Screen';
import { useServerData } from '../../../hooks/useServerData';
import { QUEUE_REFRESH_MS, readQueue } from '../../../redux/thunks/queue';
import { senderOf } from './sender';

const PAGE = 200;

export const QueueScreen = ({ navigation }) => {
  const [limit, setLimit] = useState(PAGE);
  const { data, error, retry } = useServerData(
    useCallback(() => readQueue(limit), [limit]),
    QUEUE_REFRESH_MS,
  );

  const renderItem = ({ item }) => (
    <RequestCard
      request={item}
      title={senderOf(item)}
      remark={item.status === 'sent' && 'New: not opened yet'}
      onPress={() => navigation.navigate('QueueItem', { id: item.id })}
    />
  );

  return (
    <Screen
      title="Queue"
      onRefresh={retry}
      list={{
        data: data?.requests,
        renderItem,
        ListEmptyComponent:
          data && !error ? (
            <EmptyCard icon="tray" title="No prescriptions waiting">
              New ones appear here by themselves.
            </EmptyCard>
          ) : null,
        ListFooterComponent: data?.more ? (
          <Button
            kind="outline"
            title="Show earlier"
            onPress={() => setLimit(limit + PAGE)}
          />
        ) : null,
      }}
    >
      {(error || !data) && <Loading error={error} retry={retry} />}
    </Screen>
  );
};
