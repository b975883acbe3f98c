import { ShareScreen } from './ShareScreen';

export const sharingRoutes = { Share: ShareScreen };
