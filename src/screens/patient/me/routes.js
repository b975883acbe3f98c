import { AllergiesScreen } from './AllergiesScreen';

export const meRoutes = { Allergies: AllergiesScreen };
