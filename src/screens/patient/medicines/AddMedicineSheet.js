import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/modals/Sheet';

const WAYS = {
  ScanStatement: {
    icon: 'qrcode-scan',
    title: 'Scan QR',
    detail: "The code on your pharmacy's statement",
  },
  ScanBarcode: {
    icon: 'barcode-scan',
    title: 'Scan barcode',
    detail: 'The box of a medicine that you bought',
  },
  NewMedicine: {
    icon: 'pencil-outline',
    title: 'Enter manually',
    detail: 'Type the name and choose the times',
  },
};

export const AddMedicineSheet = ({ onClose }) => {
  const navigation = useNavigation();
  return (
    <Sheet title="Add medicine" onClose={onClose}>
      {Object.entries(WAYS).map(([route, way]) => (
        <ListRow
          key={route}
          {...way}
          onPress={() => {
            onClose();
            navigation.navigate(route);
          }}
        />
      ))}
    </Sheet>
  );
};
