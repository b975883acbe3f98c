import { statusWord } from '../../../rules/requestStatus';
import { capitalised } from '../../../rules/wording';
import { Badge } from '../Badge';

const LOOKS = {
  draft: { icon: 'alert-circle-outline', tone: 'bad' },
  queued: { icon: 'clock-outline', tone: 'accent' },
  sent: { icon: 'send-outline', tone: 'accent' },
  received: { icon: 'email-open-outline', tone: 'accent' },
  preparing: { icon: 'mortar-pestle', tone: 'accent' },
  ready: { icon: 'check-circle', tone: 'good' },
  picked_up: { icon: 'check-all', tone: 'muted' },
  rejected: { icon: 'close-circle-outline', tone: 'bad' },
  cancelled: { icon: 'cancel', tone: 'muted' },
};

export const RequestStatus = ({ status }) => (
  <Badge text={capitalised(statusWord(status))} {...LOOKS[status]} />
);
