import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SHARED_DAYS } from '../../../../rules/sharedRecord';
import { Button } from '../../../components/Button';
import { EmptyCard } from '../../../components/EmptyCard';
import { FieldError } from '../../../components/form/FieldFrame';
import { Loading } from '../../../components/Loading';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useCountdown } from '../../../hooks/useCountdown';
import { useLoad } from '../../../hooks/useLoad';
import { useServerData } from '../../../hooks/useServerData';
import { useTask } from '../../../hooks/useTask';
import { selectSync } from '../../../redux/slices/syncSlice';
import {
  loadShare,
  startSharing,
  stopSharing,
} from '../../../redux/thunks/sharing';
import { ShareCode } from './ShareCode';

const REFRESH_MS = 3000;

export const SharingFrame = ({ footer, children }) => (
  <Screen title="Share with pharmacist" footer={footer}>
    {children}
    <Text center tone="muted">
      With a code, a pharmacist can read your medicines, your allergies, and the
      last {SHARED_DAYS} days of doses and condition notes. They cannot change
      anything.
    </Text>
  </Screen>
);

const Ended = ({ onRestart, ...words }) => (
  <EmptyCard
    {...words}
    action={{ title: 'Show a new code', onPress: onRestart }}
  />
);

const Live = ({ first, onStopped, onRestart }) => {
  const dispatch = useDispatch();
  const { data: share = first, error } = useServerData(loadShare, REFRESH_MS);
  const left = useCountdown(share?.endsAt);
  const sync = useSelector(selectSync);
  const stop = useTask(() => dispatch(stopSharing()).then(onStopped), {
    inline: true,
  });

  // Only the server can say that sharing is over: the code may have been opened unseen.
  const footer = share && (
    <>
      <FieldError>
        {stop.error && `Sharing has not stopped. ${stop.error}`}
      </FieldError>
      <Button
        kind="danger"
        icon="stop-circle-outline"
        title="Stop sharing"
        busy={stop.busy}
        onPress={stop.run}
      />
    </>
  );
  return (
    <SharingFrame footer={footer}>
      {error && (
        <Notice tone="bad" title={error}>
          The app cannot check whether a pharmacy has your record open.
        </Notice>
      )}
      {left && sync.error && !error && (
        <Notice title="The pharmacist may not see your latest changes">
          {sync.error}
        </Notice>
      )}
      {left ? (
        <ShareCode share={share} left={left} />
      ) : (
        <Ended
          icon="timer-off-outline"
          title="Code expired"
          onRestart={onRestart}
        />
      )}
    </SharingFrame>
  );
};

export const Sharing = () => {
  // Undefined until there is a share, and null once the patient has stopped it.
  const [share, setShare] = useState();
  const start = useCallback(
    () => dispatch => dispatch(startSharing()).then(setShare),
    [],
  );
  const loading = useLoad(start, share !== undefined);
  const restart = () => setShare(undefined);

  return share ? (
    <Live first={share} onStopped={() => setShare(null)} onRestart={restart} />
  ) : (
    <SharingFrame>
      {loading.loaded ? (
        <Ended icon="lock-outline" title="Sharing stopped" onRestart={restart}>
          The code no longer opens your record.
        </Ended>
      ) : (
        <Loading {...loading} rows={2} />
      )}
    </SharingFrame>
  );
};
