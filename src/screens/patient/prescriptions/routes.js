import { NewRequestScreen } from './NewRequestScreen';
import { PharmacyPickerScreen } from './PharmacyPickerScreen';
import { RequestScreen } from './RequestScreen';
import { TakePhotoScreen } from './TakePhotoScreen';

export const prescriptionRoutes = {
  NewRequest: NewRequestScreen,
  TakePhoto: TakePhotoScreen,
  PharmacyPicker: PharmacyPickerScreen,
  Request: RequestScreen,
};
