import { Badge } from './Badge';

const SOURCES = {
  pharmacy: { text: 'Pharmacy', icon: 'store-outline', tone: 'good' },
  qr: { text: 'QR', icon: 'qrcode' },
  barcode: { text: 'Barcode', icon: 'barcode' },
  manual: { text: 'Manual', icon: 'pencil-outline', tone: 'muted' },
};

export const SourceBadge = ({ source }) => <Badge {...SOURCES[source]} />;
