import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { standingOf } from '../../../../rules/medicines';
import { foldName } from '../../../../rules/text';
import { Button } from '../../../components/Button';
import { EmptyCard } from '../../../components/EmptyCard';
import { FilterTabs } from '../../../components/FilterTabs';
import { Loading } from '../../../components/Loading';
import { Screen } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { useLoad } from '../../../hooks/useLoad';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  selectHasAllMedicines,
  selectMedicines,
} from '../../../redux/slices/notebookSlice';
import { pullDispensings } from '../../../redux/thunks/dispensings';
import { loadAllMedicines } from '../../../redux/thunks/notebook';
import { PharmacyImport } from '../statement/PharmacyImport';
import { AddMedicineSheet } from './AddMedicineSheet';
import { MedicineCard } from './MedicineCard';

const TABS = [
  {
    value: 'active',
    label: 'Active',
    empty: 'Tap "Add medicine" to scan one in or type it.',
  },
  {
    value: 'finished',
    label: 'Finished',
    empty: 'A medicine moves here when its course ends or you stop it.',
  },
  {
    value: 'hidden',
    label: 'Hidden',
    empty: 'Pharmacy medicines that you hide are kept here.',
  },
];

const compare = (a, b) => (a > b) - (a < b);

// Active ones come first, by name; the rest, latest first.
const inListOrder = (a, b) =>
  compare(a.standing, b.standing) ||
  (a.standing !== 'active' &&
    compare(b.medicine.endDate, a.medicine.endDate)) ||
  compare(a.name, b.name);

const renderItem = ({ item }) => (
  <MedicineCard medicine={item.medicine} standing={item.standing} />
);

export const MedicinesScreen = () => {
  const dispatch = useDispatch();
  const medicines = useSelector(selectMedicines);
  const today = useSelector(selectToday);
  const hasAll = useSelector(selectHasAllMedicines);
  const [tab, setTab] = useState('active');
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);

  const wanted = foldName(search);
  const loading = useLoad(
    loadAllMedicines,
    hasAll || (tab === 'active' && !wanted),
  );
  // Older medicines load while the keyboard rises. If that fails, the search tries again and says so.
  const readAhead = () => dispatch(loadAllMedicines()).catch(() => {});
  const all = useMemo(
    () =>
      medicines
        .filter(medicine => !medicine.deleted)
        .map(medicine => ({
          key: medicine.id,
          medicine,
          name: foldName(medicine.name),
          standing: standingOf(medicine, today),
        }))
        .sort(inListOrder),
    [medicines, today],
  );
  // A medicine that was just added or taken again must not be out of sight.
  const active = all.filter(({ standing }) => standing === 'active').length;
  const [activeBefore, setActiveBefore] = useState(active);
  if (active !== activeBefore) {
    setActiveBefore(active);
    setTab(active > activeBefore ? 'active' : tab);
  }
  // A search looks under every tab.
  const shown = all.filter(({ name, standing }) =>
    wanted ? name.includes(wanted) : standing === tab,
  );
  const hasHidden =
    tab === 'hidden' || all.some(({ standing }) => standing === 'hidden');

  const empty = wanted ? (
    <EmptyCard icon="magnify" title="No medicine has that name">
      Check the spelling, or try the first few letters.
    </EmptyCard>
  ) : (
    <EmptyCard icon="pill" title={`No ${tab} medicines`}>
      {TABS.find(({ value }) => value === tab).empty}
    </EmptyCard>
  );

  return (
    <>
      <Screen
        title="Medicines"
        actions={
          <Button
            kind="outline"
            icon="plus"
            title="Add medicine"
            onPress={() => setAdding(true)}
          />
        }
        below={
          <FilterTabs
            tabs={hasHidden ? TABS : TABS.slice(0, 2)}
            value={wanted ? null : tab}
            onChange={value => {
              setSearch('');
              setTab(value);
            }}
          />
        }
        onRefresh={() => dispatch(pullDispensings())}
        list={{
          data: shown,
          renderItem,
          // A screenful, so that the first paint waits for no more.
          initialNumToRender: 6,
          windowSize: 5,
          ListEmptyComponent: loading.loaded ? empty : null,
          ListFooterComponent: loading.loaded ? (
            <PharmacyImport />
          ) : (
            <Loading {...loading} rows={1} />
          ),
        }}
      >
        <SearchBox
          label="Search by name"
          value={search}
          onChange={setSearch}
          onFocus={readAhead}
        />
      </Screen>
      {adding && <AddMedicineSheet onClose={() => setAdding(false)} />}
    </>
  );
};
