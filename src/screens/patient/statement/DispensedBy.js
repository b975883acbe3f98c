import { useCallback } from 'react';
import { formatDate } from '../../../../rules/dates';
import { Fact } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { Notice } from '../../../components/Notice';
import { useServerData } from '../../../hooks/useServerData';
import { readDispensingOf } from '../../../redux/thunks/importing';

export const DispensedBy = ({ medicine: { dispensingId, dispensedOn } }) => {
  const {
    data: dispensing,
    error,
    retry,
  } = useServerData(
    useCallback(
      () => readDispensingOf({ dispensingId, dispensedOn }),
      [dispensingId, dispensedOn],
    ),
  );
  return (
    <>
      <Fact label="Dispensed on">{formatDate(dispensedOn)}</Fact>
      <Fact label="Pharmacy">{dispensing?.pharmacyName}</Fact>
      <Fact label="Prescribed by">{dispensing?.prescriberName}</Fact>
      {dispensing?.withdrawn && (
        <Notice icon="undo-variant">
          The pharmacy withdrew this dispensing.
        </Notice>
      )}
      {error && <Loading error={error} retry={retry} />}
    </>
  );
};
