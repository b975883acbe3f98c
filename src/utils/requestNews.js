// A lock screen is public, so these name no person, pharmacy or reason.
import { announce } from '../device/notifications';

const TITLES = {
  ready: 'Your prescription is ready',
  rejected: 'Your prescription was rejected',
};

// This fails when notifications are not allowed. The list still shows the status.
const tell = (requestId, title) =>
  announce({
    id: `request-${requestId}`,
    title,
    body: 'The details are under Prescriptions.',
    opens: 'Prescriptions',
  }).catch(() => {});

export const announceStatus = ({ requestId, status }) =>
  TITLES[status] && tell(requestId, TITLES[status]);

export const announceNotCancelled = requestId =>
  tell(requestId, 'It was too late to cancel your prescription');
