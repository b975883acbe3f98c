import { Badge } from './Badge';

export const DOSE_LOOKS = {
  taken: { word: 'Taken', icon: 'check-circle', tone: 'good' },
  skipped: { word: 'Skipped', icon: 'close-circle-outline', tone: 'accent' },
  unmarked: { word: 'Unmarked', icon: 'circle-outline', tone: 'muted' },
  overdue: { word: 'Overdue', icon: 'alert-circle-outline', tone: 'bad' },
};

/** "Taken", or with a `count`, "5 taken". */
export const DoseStatus = ({ status, count }) => {
  const { word, ...look } = DOSE_LOOKS[status];
  return (
    <Badge {...look} text={count === undefined ? word : `${count} ${status}`} />
  );
};
