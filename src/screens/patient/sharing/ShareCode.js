import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { CodeBoxes } from '../../../components/form/CodeBoxes';
import { Card } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';

/** `left` is the time left, as it is shown. */
export const ShareCode = ({ share: { code, openedBy }, left }) => (
  <>
    {openedBy && (
      <Notice tone="good" icon="eye-outline" title={`Opened by ${openedBy}`}>
        Only this pharmacy can see your record.
      </Notice>
    )}
    <Card gap={16}>
      <Text center>Show this code to the pharmacist.</Text>
      <CodeBoxes
        accessible
        role="img"
        aria-label={`Share code ${[...code].join(' ')}`}
        code={code}
      />
      <Text kind="heading" role="timer" center>
        {openedBy ? 'Sharing ends' : 'Expires'} in {left}
      </Text>
      <View accessible role="img" aria-label="QR code" style={styles.qr}>
        <QRCode value={code} size={220} quietZone={42} />
      </View>
    </Card>
  </>
);

const styles = StyleSheet.create({
  qr: { alignSelf: 'center', marginVertical: -12 },
});
