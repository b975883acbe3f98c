import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { readScannedCode, readTypedCode } from '../../../../rules/ean13';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Card } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Scanner } from '../../../components/scanner/Scanner';
import { Screen } from '../../../components/Screen';
import { explain } from '../../../utils/explain';

const AIM = "Hold the box's barcode inside the frame.";

// A phone's decoder keeps silent about a barcode that it rejects.
const NOT_READING =
  'Not reading? Hold the box further away, in good light. If the barcode is damaged or misprinted, type its number.';

const PATIENCE_MS = 10000;

const useHint = () => {
  const [hint, setHint] = useState(AIM);
  useFocusEffect(
    useCallback(() => {
      setHint(AIM);
      const timer = setTimeout(() => setHint(NOT_READING), PATIENCE_MS);
      return () => clearTimeout(timer);
    }, []),
  );
  return hint;
};

export const ScanBarcodeScreen = ({ navigation }) => {
  const hint = useHint();
  const [typed, setTyped] = useState('');
  const [errors, setErrors] = useState({});

  const lookUp = (way, readCode) => {
    // A frame still on its way must not change the product that is opening.
    if (!navigation.isFocused()) {
      return;
    }
    try {
      navigation.navigate('Product', { code: readCode() });
      Keyboard.dismiss();
      setErrors({});
    } catch (refusal) {
      setErrors({ [way]: explain(refusal) });
    }
  };
  const lookUpTyped = () => lookUp('typed', () => readTypedCode(typed));

  return (
    <Screen title="Scan barcode">
      <Scanner
        shape="barcode"
        hint={errors.scanned ? null : hint}
        otherwise="You can type the barcode number below."
        onCode={code => lookUp('scanned', () => readScannedCode(code))}
      />
      {errors.scanned && <Notice tone="bad">{errors.scanned}</Notice>}
      <Card>
        <TextField
          label="Barcode number"
          hint="The 13 digits under the bars."
          inputMode="numeric"
          enterKeyHint="search"
          autoCorrect={false}
          value={typed}
          error={errors.typed}
          onChange={text => {
            setTyped(text);
            setErrors(({ scanned }) => ({ scanned }));
          }}
          onSubmitEditing={lookUpTyped}
        />
        <Button title="Look up" onPress={lookUpTyped} />
      </Card>
      <Button
        kind="plain"
        icon="pencil-outline"
        title="Enter manually"
        onPress={() => navigation.replace('NewMedicine')}
      />
    </Screen>
  );
};
