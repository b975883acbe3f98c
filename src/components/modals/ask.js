import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { RoundIcon } from '../Icon';
import { Column, Row } from '../layout';
import { Heading, Text } from '../Text';
import { Sheet } from './Sheet';

let present;

/**
 * Asks { title, message, yes, no, icon, danger } in a sheet. Resolves to true
 * for yes, false for no, and null when the sheet is dismissed.
 */
export const ask = question =>
  new Promise(resolve =>
    present(earlier => {
      earlier?.resolve(null);
      return { ...question, resolve };
    }),
  );

export const QuestionHost = () => {
  const [question, setQuestion] = useState(null);
  useEffect(() => {
    present = setQuestion;
  }, []);
  if (!question) {
    return null;
  }

  const { title, message, yes, no = 'Cancel', icon, danger } = question;
  const answer = value => () => {
    question.resolve(value);
    // A question that follows takes over this sheet: iOS can drop a Modal that opens as another closes.
    setTimeout(() => setQuestion(shown => (shown === question ? null : shown)));
  };
  return (
    <Sheet bare title={title} onClose={answer(null)}>
      <Column style={styles.words}>
        <RoundIcon
          name={icon ?? (danger ? 'alert-outline' : 'help')}
          tone={danger ? 'bad' : 'accent'}
        />
        <Heading kind="title" center>
          {title}
        </Heading>
        <Text center>{message}</Text>
      </Column>
      <Row wrap gap={12}>
        <Button
          kind="outline"
          title={no}
          onPress={answer(false)}
          style={styles.choice}
        />
        <Button
          kind={danger ? 'danger' : 'main'}
          title={yes}
          onPress={answer(true)}
          style={styles.choice}
        />
      </Row>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  words: { alignItems: 'center', paddingVertical: 12 },
  choice: { flexGrow: 1, minWidth: '45%', minHeight: 56 },
});
