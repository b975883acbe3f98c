import { QueueItemScreen } from './QueueItemScreen';

export const queueRoutes = { QueueItem: QueueItemScreen };
