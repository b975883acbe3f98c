import { Refusal } from '../../../rules/refusal';
import { postIdFinish, postIdStart } from '../../api/account';
import { RETURN_TO, visitIdService } from '../../device/idBrowser';
import {
  inSessionTurn,
  takeIdVisit,
  writeIdVisit,
} from '../../storage/session';
import { explain } from '../../utils/explain';
import { idVisitChanged, landingChanged } from '../slices/sessionSlice';
import { beginSession, restoreSession, updateProfile } from './session';

const failed = error => idVisitChanged({ error: explain(error) });

const exchange =
  (link, { purpose, secret }) =>
  async dispatch => {
    const answer = new URL(link).searchParams;
    if (answer.has('code')) {
      const code = answer.get('code');
      const reply = await postIdFinish(purpose, { code, secret });
      await dispatch(
        (purpose === 'link' ? updateProfile : beginSession)(reply),
      );
    } else if (answer.get('error') !== 'cancelled') {
      throw new Refusal('The ID service could not confirm you. Try again.');
    }
  };

/** The app may have restarted since it left, so the outcome goes to the store. */
export const returnFromIdService = link => async dispatch => {
  try {
    const visit = await inSessionTurn(takeIdVisit);
    if (visit) {
      dispatch(landingChanged({ navigationState: visit.navigationState }));
      dispatch(idVisitChanged({ busy: true }));
      await dispatch(restoreSession());
      await dispatch(exchange(link, visit));
      dispatch(idVisitChanged());
    }
  } catch (error) {
    dispatch(failed(error));
  }
};

/** `purpose` is 'sign-in' or 'link'; `navigationState` is where to come back to. */
export const leaveForIdService =
  (purpose, navigationState) => async dispatch => {
    dispatch(idVisitChanged());
    try {
      const { url, secret } = await postIdStart(purpose, RETURN_TO);
      await inSessionTurn(() =>
        writeIdVisit({ purpose, secret, navigationState }),
      );
      const link = await visitIdService(url);
      if (link) {
        await dispatch(returnFromIdService(link));
      }
    } catch (error) {
      dispatch(failed(error));
    }
  };
