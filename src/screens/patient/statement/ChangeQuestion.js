import { useState } from 'react';
import { useSelector } from 'react-redux';
import { addDays, shortDate } from '../../../../rules/dates';
import { labelOf } from '../../../../rules/dispensing/drugs';
import { NOT_STARTED } from '../../../../rules/dispensing/regimen';
import { describeCourse, describeDosage } from '../../../../rules/wording';
import { Choices } from '../../../components/form/Choices';
import { DateField } from '../../../components/form/DateTimeField';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { selectToday } from '../../../redux/slices/deviceSlice';
import { selectSlots } from '../../../redux/slices/notebookSlice';

const ANOTHER_DATE = 'anotherDate';

/** Asks from when a line takes the place of a running course. Nothing is chosen at first. */
export const ChangeQuestion = ({ question, answer, insists, onAnswer }) => {
  const today = useSelector(selectToday);
  const slots = useSelector(selectSlots);
  const [isPicking, setPicking] = useState(false);
  const { running, earliest, offered, isAnswered } = question;

  const describe = medicine =>
    `${labelOf(medicine)}${medicine.hiddenOn ? ' (hidden)' : ''}: ${describeDosage(medicine, slots, today)}, ${describeCourse(medicine, today)}.`;
  const nearDays = { [today]: 'today', [addDays(today, 1)]: 'tomorrow' };
  const options = [
    ...offered.map((date, n) => ({
      value: date,
      label: `From ${nearDays[date] ?? shortDate(date, today)}`,
      detail: n > 0 ? 'After the current course' : undefined,
    })),
    { value: ANOTHER_DATE, label: 'From another date' },
    { value: NOT_STARTED, label: 'Do not start it' },
  ];

  return (
    <Column>
      <Notice
        icon="swap-horizontal"
        title="This differs from what you take now"
      >
        {[
          ...running.map(describe),
          'That ends when this starts. If you are unsure, ask your pharmacist.',
        ].join('\n')}
      </Notice>
      <Choices
        required
        label="From when do you take it?"
        options={options}
        error={insists && answer === undefined ? 'Choose one.' : undefined}
        value={isPicking ? ANOTHER_DATE : answer}
        onChange={value => {
          setPicking(value === ANOTHER_DATE);
          onAnswer(value === ANOTHER_DATE ? offered[0] : value);
        }}
      />
      {isPicking && answer !== NOT_STARTED && (
        <DateField
          label="Start date"
          value={answer}
          error={
            isAnswered
              ? undefined
              : `Choose ${shortDate(earliest, today)} or later, and at most a year ahead.`
          }
          onChange={onAnswer}
        />
      )}
    </Column>
  );
};
