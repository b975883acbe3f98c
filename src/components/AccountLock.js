import { useNavigation } from '@react-navigation/native';
import { EmptyCard } from './EmptyCard';

/** Stands in for a feature that needs an account; `children` say why it does. */
export const AccountLock = ({ title, children }) => {
  const navigation = useNavigation();
  return (
    <EmptyCard
      icon="lock-outline"
      title={title}
      action={{
        title: 'Sign in',
        onPress: () => navigation.navigate('SignIn'),
      }}
    >
      {children}
    </EmptyCard>
  );
};
