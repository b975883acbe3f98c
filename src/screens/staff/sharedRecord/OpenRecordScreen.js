import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { checked } from '../../../../rules/fields';
import { shareCode } from '../../../../rules/sharing';
import { Button } from '../../../components/Button';
import { CodeField } from '../../../components/form/CodeBoxes';
import { Card } from '../../../components/layout';
import { Scanner } from '../../../components/scanner/Scanner';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useTask } from '../../../hooks/useTask';
import { enterShareCode } from '../../../redux/thunks/sharing';

const AIM = "Point the camera at the QR code on the patient's phone.";

export const OpenRecordScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(null);
  // Null while the camera is off.
  const [scanHint, setScanHint] = useState(null);

  const open = useTask(
    async code => {
      setTried(code);
      const id = await dispatch(enterShareCode(checked(shareCode, code)));
      setTyped('');
      navigation.navigate('SharedRecord', { id });
    },
    { inline: true },
  );

  const onCode = ({ value }) => {
    const code = shareCode.safeParse(value).data;
    setScanHint(code ? null : `That is not a share code. ${AIM}`);
    if (code) {
      setTyped(code);
      open.run(code);
    }
  };

  return (
    <Screen title="Open shared record">
      {scanHint ? (
        <Scanner
          shape="square"
          hint={scanHint}
          otherwise="You can also type the code."
          onCode={onCode}
        />
      ) : (
        <Card>
          <Text>
            Ask the patient to choose Me, then "Share with pharmacist".
          </Text>
          <CodeField
            label="Share code"
            value={typed}
            error={typed === tried && open.error}
            onChange={setTyped}
            onSubmitEditing={() => open.run(typed)}
          />
          <Button
            title="Open record"
            busy={open.busy}
            onPress={() => open.run(typed)}
          />
        </Card>
      )}
      <Button
        kind="outline"
        icon={scanHint ? 'keyboard-outline' : 'qrcode-scan'}
        title={scanHint ? 'Type the code' : 'Scan QR'}
        onPress={() => setScanHint(scanHint ? null : AIM)}
      />
    </Screen>
  );
};
