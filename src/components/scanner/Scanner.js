import { useState } from 'react';
import { Vibration } from 'react-native';
import { isProductBarcode } from '../../../rules/ean13';
import { watchBarcodes, watchQrCodes } from '../../../rules/sightings';
import { Column } from '../layout';
import { Text } from '../Text';
import { AimingFrame } from './AimingFrame';
import { Viewfinder } from './Viewfinder';

const BUZZ_MS = 60;

const CROWDED = 'Two barcodes are in view. Cover one, or move closer.';

const SHAPES = {
  barcode: {
    frame: { aspectRatio: 4 / 3, width: 0.8, height: 0.52 },
    startWatching: watchBarcodes,
    isSuccess: isProductBarcode,
  },
  square: {
    frame: { aspectRatio: 1, width: 0.68, height: 0.68 },
    startWatching: watchQrCodes,
    isSuccess: code => Boolean(code.value ?? code.bytes),
  },
};

/**
 * A camera that calls `onCode({ type, value, bytes, sequence })`; see
 * rules/sightings.js for when. A new `key` makes it forget what it has read.
 * While `paused` the picture stays, and nothing is read.
 */
export const Scanner = ({ shape, hint, otherwise, paused = false, onCode }) => {
  const { frame, startWatching, isSuccess } = SHAPES[shape];
  const [watch] = useState(startWatching);
  const [state, setState] = useState('starting');
  const [isCrowded, setCrowded] = useState(false);

  const onCodes = codes => {
    if (paused) {
      return;
    }
    const { accepted, crowded } = watch(codes, Date.now());
    setCrowded(crowded);
    if (accepted.some(isSuccess)) {
      Vibration.vibrate(BUZZ_MS);
    }
    accepted.forEach(code => onCode(code));
  };

  return (
    <Column>
      <Viewfinder
        aspectRatio={frame.aspectRatio}
        otherwise={otherwise}
        onCodes={onCodes}
        onState={setState}
      >
        <AimingFrame {...frame} />
      </Viewfinder>
      {['starting', 'ready'].includes(state) && (
        <Text center aria-live="polite" bold={isCrowded}>
          {isCrowded ? CROWDED : hint}
        </Text>
      )}
    </Column>
  );
};
