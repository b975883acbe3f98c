import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

/** Takes the place of a medicine's screen when another device deletes it. */
export const DeletedMedicine = () => (
  <Screen title="Medicine">
    <EmptyState icon="delete-outline" title="This medicine was deleted" />
  </Screen>
);
