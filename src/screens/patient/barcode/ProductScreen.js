import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isRunning } from '../../../../rules/medicines';
import { Loading } from '../../../components/Loading';
import { Screen } from '../../../components/Screen';
import { selectToday } from '../../../redux/slices/deviceSlice';
import { selectMedicines } from '../../../redux/slices/notebookSlice';
import { LookupCard } from './LookupCard';
import { ProductForm } from './ProductForm';
import { RunningProduct } from './RunningProduct';
import { useProductLookup } from './useProductLookup';

const TITLE = 'Scanned medicine';

export const ProductScreen = ({
  route: {
    params: { code },
  },
}) => {
  const today = useSelector(selectToday);
  const medicines = useSelector(selectMedicines);
  const lookup = useProductLookup(code);
  // Settled on arrival, so that saving the form does not swap it for the other view.
  const [running] = useState(() =>
    medicines.find(one => one.productCode === code && isRunning(one, today)),
  );

  if (running) {
    return (
      <Screen title={TITLE}>
        <RunningProduct id={running.id} product={lookup.product} />
      </Screen>
    );
  }
  return lookup.isReady ? (
    <ProductForm title={TITLE} lookup={lookup} />
  ) : (
    <Screen title={TITLE}>
      {!lookup.loading.error && <LookupCard lookup={lookup} />}
      <Loading {...lookup.loading} />
    </Screen>
  );
};
