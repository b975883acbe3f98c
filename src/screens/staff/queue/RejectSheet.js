import { useState } from 'react';
import { checked } from '../../../../rules/fields';
import { rejectReason } from '../../../../rules/prescription';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/modals/Sheet';
import { useTask } from '../../../hooks/useTask';

/** Stays mounted while closed, so that a reason is still there after a look at the photo. */
export const RejectSheet = ({ open, onReject, onClose }) => {
  const [reason, setReason] = useState('');
  const reject = useTask(
    async () => {
      await onReject(checked(rejectReason, reason));
      onClose();
    },
    { inline: true },
  );

  return (
    open && (
      <Sheet title="Reject" onClose={onClose}>
        <TextField
          label="Reason"
          hint="The patient is notified, and reads this."
          required
          multiline
          value={reason}
          error={reject.error}
          onChange={setReason}
        />
        <Button
          kind="danger"
          title="Reject prescription"
          busy={reject.busy}
          onPress={reject.run}
        />
      </Sheet>
    )
  );
};
