import { useSelector } from 'react-redux';
import { AccountLock } from '../../../components/AccountLock';
import { EmptyCard } from '../../../components/EmptyCard';
import { LinkIdButton } from '../../../components/IdButton';
import { selectAccount } from '../../../redux/slices/sessionSlice';
import { Sharing, SharingFrame } from './Sharing';

export const ShareScreen = () => {
  const account = useSelector(selectAccount);
  if (account?.idLinked) {
    return <Sharing />;
  }
  return (
    <SharingFrame>
      {account ? (
        <>
          <EmptyCard
            icon="card-account-details-outline"
            title="Sharing needs your third-party ID"
          >
            Link it to this account once. After that you can share at any of our
            pharmacies.
          </EmptyCard>
          <LinkIdButton />
        </>
      ) : (
        <AccountLock title="Sign in to share your record">
          The pharmacist reads it from your account, so you keep hold of your
          phone.
        </AccountLock>
      )}
    </SharingFrame>
  );
};
