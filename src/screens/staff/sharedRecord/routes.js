import { SharedRecordScreen } from './SharedRecordScreen';

export const sharedRecordRoutes = { SharedRecord: SharedRecordScreen };
