import { useEffect, useRef, useState } from 'react';
import { asNeededOn, lastNight, slotsOn } from '../../../../rules/dayPlan';
import { EmptyCard } from '../../../components/EmptyCard';
import { STRIP_REACH } from '../../../redux/thunks/notebook';
import { AddMedicineSheet } from '../medicines/AddMedicineSheet';
import { AsNeededCard } from './AsNeededCard';
import { SlotCard } from './SlotCard';
import { TimeTakenSheet } from './TimeTakenSheet';
import { useMarking } from './useMarking';

/** One date's slots and as-needed medicines. `target` is the { date, slot } to scroll to. */
export const DayDoses = ({ date, today, view, target, scrollRef }) => {
  const marking = useMarking(view);
  const [adding, setAdding] = useState(false);
  const [timed, setTimed] = useState(null);
  const targetRef = useRef();

  useEffect(() => {
    const scroller = scrollRef.current;
    targetRef.current?.measureLayout(scroller.getInnerViewRef(), (x, y) =>
      scroller.scrollTo({ y: y - 12, animated: false }),
    );
  }, [target, scrollRef]);

  const isToday = date === today;
  const night = isToday && lastNight(view);
  const groups = [...(night ? [night] : []), ...slotsOn(date, view)];
  const asNeeded = asNeededOn(date, view, isToday ? STRIP_REACH : 0);

  return (
    <>
      {groups.map(group => {
        const isTarget =
          group.date === target?.date && group.slot.id === target.slot;
        return (
          <SlotCard
            key={group.date + group.slot.id}
            ref={isTarget ? targetRef : undefined}
            group={group}
            isLastNight={group === night}
            highlighted={isTarget}
            zone={view.zone}
            marking={marking}
            onChangeTime={setTimed}
          />
        );
      })}
      {asNeeded.length > 0 && (
        <AsNeededCard
          {...{ date, today, marking }}
          items={asNeeded}
          zone={view.zone}
          onChangeTime={setTimed}
        />
      )}
      {groups.length + asNeeded.length === 0 && (
        <EmptyCard
          icon="pill"
          title="No medicines scheduled. Add one."
          action={{
            title: 'Add medicine',
            icon: 'plus',
            onPress: () => setAdding(true),
          }}
        />
      )}
      {adding && <AddMedicineSheet onClose={() => setAdding(false)} />}
      {timed && (
        <TimeTakenSheet
          dose={timed}
          zone={view.zone}
          marking={marking}
          onClose={() => setTimed(null)}
        />
      )}
    </>
  );
};
