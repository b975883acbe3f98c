import { EmptyCard } from '../../../components/EmptyCard';
import { Screen } from '../../../components/Screen';

/** Takes the place of a medicine's screen when another device deletes it. */
export const DeletedMedicine = () => (
  <Screen title="Medicine">
    <EmptyCard icon="delete-outline" title="This medicine was deleted" />
  </Screen>
);
