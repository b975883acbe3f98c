// A lock screen is public, so these name no person, pharmacy or reason.
import { announce, dismiss } from '../device/notifications';

const TITLES = {
  ready: 'Your prescription is ready',
  rejected: 'Your prescription was rejected',
};

const idOf = requestId => `request-${requestId}`;

// This fails when notifications are not allowed. The list still shows the status.
const tell = (requestId, title) =>
  announce({
    id: idOf(requestId),
    title,
    body: 'The details are under Prescriptions.',
    opens: 'Prescriptions',
  }).catch(() => {});

export const announceStatus = ({ requestId, status }) =>
  TITLES[status] && tell(requestId, TITLES[status]);

export const announceNotSent = requestId =>
  tell(requestId, 'Your prescription was not sent');

export const dismissNews = requestId =>
  dismiss([idOf(requestId)]).catch(() => {});

export const announceNotCancelled = requestId =>
  tell(requestId, 'It was too late to cancel your prescription');
