import { ReviewDispensingScreen } from './ReviewDispensingScreen';
import { ScanStatementScreen } from './ScanStatementScreen';

export const statementRoutes = {
  ScanStatement: ScanStatementScreen,
  ReviewDispensing: ReviewDispensingScreen,
};
