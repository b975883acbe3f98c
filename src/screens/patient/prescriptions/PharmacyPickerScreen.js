import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { pharmacySearch } from '../../../../rules/prescription';
import { Badge } from '../../../components/Badge';
import { EmptyCard } from '../../../components/EmptyCard';
import { Icon } from '../../../components/Icon';
import { Card, Row } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { Screen } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useLoad } from '../../../hooks/useLoad';
import { selectPharmacies } from '../../../redux/slices/prescriptionsSlice';
import {
  getChainPharmacies,
  loadPharmacies,
} from '../../../redux/thunks/prescriptions';

const NOT_ACCEPTING = 'Not taking prescriptions';

const PharmacyCard = ({ pharmacy, onPress }) => {
  const { name, city, address, hours, acceptsPrescriptions } = pharmacy;
  const place = [address, city].filter(Boolean).join(', ');
  return (
    <Tappable
      label={[name, place, hours, !acceptsPrescriptions && NOT_ACCEPTING]
        .filter(Boolean)
        .join('. ')}
      disabled={!acceptsPrescriptions}
      onPress={onPress}
    >
      <Card gap={4}>
        <Text kind="heading" tone={acceptsPrescriptions ? 'ink' : 'muted'}>
          {name}
        </Text>
        <Text tone="muted">{place}</Text>
        <Row gap={6}>
          <Icon name="clock-outline" tone="muted" size={18} />
          <Text>{hours}</Text>
        </Row>
        {!acceptsPrescriptions && (
          <Row wrap>
            <Badge tone="muted" icon="cancel" text={NOT_ACCEPTING} />
          </Row>
        )}
      </Card>
    </Tappable>
  );
};

export const PharmacyPickerScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const pharmacies = useSelector(selectPharmacies);
  const loading = useLoad(loadPharmacies, pharmacies !== null);
  const find = useMemo(() => pharmacySearch(pharmacies ?? []), [pharmacies]);
  const [search, setSearch] = useState('');

  useEffect(() => {
    // Offline, the list on the device serves. The server checks the choice again.
    dispatch(getChainPharmacies()).catch(() => {});
  }, [dispatch]);

  return (
    <Screen
      title="Pharmacies"
      list={{
        data: find(search),
        renderItem: ({ item: pharmacy }) => (
          <PharmacyCard
            pharmacy={pharmacy}
            onPress={() =>
              navigation.popTo('NewRequest', { pharmacy }, { merge: true })
            }
          />
        ),
        ListEmptyComponent: loading.loaded ? (
          <EmptyCard icon="magnify" title="No pharmacy found">
            Check the spelling, or try a nearby city.
          </EmptyCard>
        ) : (
          <Loading {...loading} />
        ),
      }}
    >
      <SearchBox
        label="Search by name or city"
        value={search}
        onChange={setSearch}
      />
    </Screen>
  );
};
