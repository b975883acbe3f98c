import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTask } from '../hooks/useTask';
import { idVisitChanged, selectIdVisit } from '../redux/slices/sessionSlice';
import { leaveForIdService } from '../redux/thunks/thirdPartyId';
import { Button } from './Button';
import { Column } from './layout';
import { Notice } from './Notice';

/** Goes to the third-party ID service and comes back to this screen. Other props go to the Button. */
const IdButton = ({ purpose, style, ...props }) => {
  const dispatch = useDispatch();
  const navigator = useContext(NavigationContainerRefContext);
  const { busy, error } = useSelector(selectIdVisit);
  const leave = useTask(() =>
    dispatch(leaveForIdService(purpose, navigator.getRootState())),
  );
  useEffect(() => () => dispatch(idVisitChanged()), [dispatch]);

  return (
    <Column style={style}>
      {error && <Notice tone="bad">{error}</Notice>}
      <Button
        icon="shield-account-outline"
        busy={leave.busy || busy}
        onPress={leave.run}
        {...props}
      />
    </Column>
  );
};

export const SignInWithIdButton = () => (
  <IdButton purpose="sign-in" kind="outline" title="Use a third-party ID" />
);

export const LinkIdButton = props => (
  <IdButton purpose="link" title="Link third-party ID" {...props} />
);
