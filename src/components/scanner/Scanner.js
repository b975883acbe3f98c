import { useEffect, useRef, useState } from 'react';
import { Vibration } from 'react-native';
import { isProductBarcode } from '../../../rules/ean13';
import { watchBarcodes, watchQrCodes } from '../../../rules/sightings';
import { Column } from '../layout';
import { Text } from '../Text';
import { AimingFrame } from './AimingFrame';
import { useInFront } from './useInFront';
import { Viewfinder } from './Viewfinder';

const BUZZ_MS = 60;
const LINGER_MS = 1500;

const CROWDED = 'Two barcodes are in view. Cover one.';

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

/** A flag that drops by itself unless it is raised again. */
const useLingeringFlag = () => {
  const [isUp, setUp] = useState(false);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);
  const raise = () => {
    setUp(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setUp(false), LINGER_MS);
  };
  return [isUp, raise];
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
  const [isCrowded, showCrowded] = useLingeringFlag();
  const isReading = useInFront() && !paused;
  const since = useRef();
  useEffect(() => {
    since.current = performance.now();
  }, [isReading, state]);

  const onCodes = codes => {
    if (!isReading) {
      return;
    }
    const { accepted, crowded } = watch(
      codes,
      performance.now(),
      since.current,
    );
    if (crowded) {
      showCrowded();
    }
    if (accepted.some(isSuccess)) {
      Vibration.vibrate(BUZZ_MS);
    }
    accepted.forEach(code => onCode(code));
  };

  const words = isCrowded ? CROWDED : hint;
  return (
    <Column>
      <Viewfinder
        aspectRatio={frame.aspectRatio}
        otherwise={otherwise}
        qrOnly={shape === 'square'}
        onCodes={onCodes}
        onState={setState}
      >
        <AimingFrame {...frame} />
      </Viewfinder>
      {Boolean(words) && ['starting', 'ready'].includes(state) && (
        <Text center aria-live="polite" bold={isCrowded}>
          {words}
        </Text>
      )}
    </Column>
  );
};
