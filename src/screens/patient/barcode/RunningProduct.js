import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { doseUnit, remainingStock } from '../../../../rules/stock';
import { formatAmount } from '../../../../rules/units';
import { describeCourse, describeDosage } from '../../../../rules/wording';
import { Badge } from '../../../components/Badge';
import { Barcode } from '../../../components/Barcode';
import { Button } from '../../../components/Button';
import { Card, Fact, Row } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { AddStockSheet } from '../../../components/modals/AddStockSheet';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  selectMedicine,
  selectSlots,
  selectTaken,
} from '../../../redux/slices/notebookSlice';

/** A scanned box of a medicine that is already being taken: a second course would double its doses. */
export const RunningProduct = ({ id, product }) => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const slots = useSelector(selectSlots);
  const medicine = useSelector(state => selectMedicine(state, id));
  const stock = remainingStock(medicine, useSelector(selectTaken), today);
  const [adding, setAdding] = useState(false);
  const isCountedAlike = product?.unit === doseUnit(medicine, today);

  const open = () => {
    navigation.popToTop();
    navigation.navigate('Medicine', { id });
  };

  return (
    <>
      <Card>
        <Row>
          <Badge
            tone="good"
            icon="check-circle-outline"
            text="You already take this"
          />
        </Row>
        <MedicineName kind="title" medicine={medicine} />
        <Fact label="Dosage">
          {`${describeDosage(medicine, slots, today)}, ${describeCourse(medicine, today)}`}
        </Fact>
        <Fact label="Stock">
          {stock && `${formatAmount(stock.amount, stock.unit)} left`}
        </Fact>
        <Barcode code={medicine.productCode} />
      </Card>
      <Button
        icon="plus"
        title="Add this pack to stock"
        onPress={() => setAdding(true)}
      />
      <Button kind="outline" title="Open medicine" onPress={open} />
      {adding && (
        <AddStockSheet
          medicine={medicine}
          suggested={isCountedAlike ? product?.packQuantity : ''}
          onAdded={navigation.popToTop}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
};
