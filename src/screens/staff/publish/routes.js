import { DispensingLineScreen } from './DispensingLineScreen';
import { PublishDispensingScreen } from './PublishDispensingScreen';

export const publishRoutes = {
  PublishDispensing: PublishDispensingScreen,
  DispensingLine: DispensingLineScreen,
};
