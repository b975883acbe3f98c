import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../styles/theme';
import { Failure } from './Failure';
import { Card, Column } from './layout';

/** Stands in for content that is not here: skeleton rows, or the error with Retry. */
export const Loading = ({ error, retry, rows = 3 }) =>
  error ? (
    <Failure error={error} retry={retry} />
  ) : (
    <Column role="progressbar" aria-label="Loading">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <View style={styles.line} />
          <View style={[styles.line, styles.short]} />
        </Card>
      ))}
    </Column>
  );

const styles = StyleSheet.create({
  line: {
    height: 18,
    width: '75%',
    borderRadius: radius.badge,
    backgroundColor: palette.hairline,
  },
  short: { width: '40%' },
});
