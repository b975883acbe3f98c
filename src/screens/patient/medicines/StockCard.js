import { useState } from 'react';
import { useSelector } from 'react-redux';
import { addDays, formatDate } from '../../../../rules/dates';
import { LIMITS } from '../../../../rules/limits';
import { isRunning } from '../../../../rules/medicines';
import { doseUnit, remainingStock, runOutDate } from '../../../../rules/stock';
import { formatAmount } from '../../../../rules/units';
import { Button } from '../../../components/Button';
import { Card, Column, Fact, Row } from '../../../components/layout';
import { AddStockSheet } from '../../../components/modals/AddStockSheet';
import { Text } from '../../../components/Text';
import { useDays } from '../../../hooks/useDays';
import { selectTaken } from '../../../redux/slices/notebookSlice';

export const StockCard = ({ medicine, today }) => {
  const taken = useSelector(selectTaken);
  const { days, loaded } = useDays(today, addDays(today, LIMITS.daysAhead));
  const [adding, setAdding] = useState(false);
  const { quantity, quantityUnit, packs } = medicine;
  const lastPack = packs.at(-1);

  const canCount =
    isRunning(medicine, today) && Boolean(doseUnit(medicine, today));
  const stock = canCount && remainingStock(medicine, taken, today);
  const runsOut =
    stock && loaded && runOutDate(medicine, stock, { today, days });
  const hasSupply = quantity !== null || packs.length > 0;
  if (!hasSupply && !canCount) {
    return null;
  }

  return (
    <Card title="Stock">
      {canCount && (
        <Row spread>
          {stock ? (
            <Column gap={0}>
              <Text kind="title">
                {formatAmount(stock.amount, stock.unit)} left
              </Text>
              {runsOut && <Text>Runs out on {formatDate(runsOut)}</Text>}
            </Column>
          ) : (
            <Text tone="muted">
              {hasSupply
                ? 'What is left cannot be counted, as the dose and the quantity have different units.'
                : 'Add what you have to see when it runs out.'}
            </Text>
          )}
          {(stock || !hasSupply) && (
            <Button
              kind="outline"
              icon="plus"
              title="Add stock"
              onPress={() => setAdding(true)}
            />
          )}
        </Row>
      )}
      <Fact label="Dispensed quantity">
        {quantity && formatAmount(quantity, quantityUnit)}
      </Fact>
      <Fact label="Last added">
        {lastPack &&
          `${formatAmount(lastPack.quantity, lastPack.unit)} on ${formatDate(lastPack.addedOn)}`}
      </Fact>
      {adding && (
        <AddStockSheet medicine={medicine} onClose={() => setAdding(false)} />
      )}
    </Card>
  );
};
