import { formatDate } from '../../../../rules/dates';
import { Fact } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { Notice } from '../../../components/Notice';
import { useDispensing } from './useDispensing';

export const DispensedBy = ({ medicine }) => {
  const { data: dispensing, error, retry } = useDispensing(medicine);
  return (
    <>
      <Fact label="Dispensed on">{formatDate(medicine.dispensedOn)}</Fact>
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
