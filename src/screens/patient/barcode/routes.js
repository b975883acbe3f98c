import { ProductScreen } from './ProductScreen';
import { ScanBarcodeScreen } from './ScanBarcodeScreen';

export const barcodeRoutes = {
  ScanBarcode: ScanBarcodeScreen,
  Product: ProductScreen,
};
