import { EditMedicineScreen } from './EditMedicineScreen';
import { MedicineScreen } from './MedicineScreen';
import { NewMedicineScreen } from './NewMedicineScreen';

export const medicineRoutes = {
  Medicine: MedicineScreen,
  NewMedicine: NewMedicineScreen,
  EditMedicine: EditMedicineScreen,
};
