import { useNavigation } from '@react-navigation/native';
import { Fragment, useCallback, useMemo, useState } from 'react';
import { formatDate } from '../../../../rules/dates';
import { planImport } from '../../../../rules/dispensing/importing';
import { listOf } from '../../../../rules/wording';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/FieldFrame';
import { Card, Fact } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { ask } from '../../../components/modals/ask';
import { Screen } from '../../../components/Screen';
import { toast } from '../../../components/toast';
import { useServerData } from '../../../hooks/useServerData';
import { useTask } from '../../../hooks/useTask';
import { readImportView } from '../../../redux/thunks/importing';
import { LineCard } from './LineCard';

const questionsFirst = (a, b) => !a.question - !b.question;

const askToReplace = duplicates =>
  ask({
    icon: 'content-duplicate',
    title: 'Replace this dispensing?',
    message: `Your record already has ${listOf(duplicates.map(({ copy }) => copy.medicine.name))} for this date. Replacing updates the details and keeps what you have marked. Nothing is added twice.`,
    yes: 'Replace',
    no: 'Keep mine',
  });

/**
 * What each line of some dispensings will become, and Save. `onSave(answers)`
 * resolves to whether it saved. A `question` stands in Save's place.
 */
export const ImportPreview = ({
  title,
  patientName,
  dispensings,
  question,
  onSave,
  children,
}) => {
  const navigation = useNavigation();
  const [from, setFrom] = useState({});
  const [pressedEarly, setPressedEarly] = useState(false);
  const { data: view, ...loading } = useServerData(
    useCallback(() => readImportView(dispensings), [dispensings]),
  );
  const plan = useMemo(
    () => view && planImport(dispensings, view, { from, replace: true }),
    [dispensings, view, from],
  );

  const save = useTask(
    async () => {
      const { duplicates, unanswered } = plan;
      if (unanswered.length > 0) {
        setPressedEarly(true);
        return;
      }
      const replace =
        duplicates.length > 0 ? await askToReplace(duplicates) : undefined;
      // It may fail because the notebook has changed since this was shown.
      const showAfresh = failure => {
        loading.retry();
        throw failure;
      };
      if (
        replace !== null &&
        (await onSave({ from, replace }).catch(showAfresh))
      ) {
        toast('Saved to your record');
        navigation.popToTop();
      }
    },
    { inline: true },
  );

  const footer = question || (
    <>
      <FieldError>
        {pressedEarly && plan.unanswered.length > 0
          ? 'Answer the question above first.'
          : save.error}
      </FieldError>
      <Button title="Save" busy={save.busy} onPress={save.run} />
    </>
  );

  return (
    <Screen title={title} footer={plan && footer}>
      {children}
      {!plan && <Loading {...loading} />}
      {plan?.previews.map(({ dispensing, placements }) => (
        <Fragment key={dispensing.id}>
          {/* Something here has to take focus, for a keyboard to scroll the lines. */}
          <Card tabIndex={0}>
            <Fact label="Patient">{patientName}</Fact>
            <Fact label="Pharmacy">{dispensing.pharmacyName}</Fact>
            <Fact label="Dispensed on">
              {formatDate(dispensing.dispensedOn)}
            </Fact>
          </Card>
          {[...placements].sort(questionsFirst).map(placement => (
            <LineCard
              key={placement.line.id}
              placement={placement}
              insists={pressedEarly}
              answer={from[placement.question?.key]}
              onAnswer={date =>
                setFrom({ ...from, [placement.question.key]: date })
              }
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
};
