import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Camera } from '../../device/Camera';
import { palette, radius } from '../../styles/theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { CAMERA_PROBLEMS, CameraProblem } from './CameraProblem';
import { useInFront } from './useInFront';

const STARTING = { state: 'starting' };

/**
 * The camera's picture with a torch, running only while its screen is in front;
 * or in its place why there is none, ending with the sentence `otherwise`.
 * Children lie over the picture. Other props, `ref` among them, go to the
 * device Camera, and `onState` hears each of its states.
 */
export const Viewfinder = ({
  aspectRatio = 1,
  otherwise,
  onState,
  children,
  ...cameraProps
}) => {
  const inFront = useInFront();
  const [{ state, hasTorch }, setStatus] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const hasProblem = state in CAMERA_PROBLEMS;
  if (torch && !inFront) {
    setTorch(false);
  }

  useEffect(() => {
    onState?.(state);
  }, [onState, state]);

  // The camera stays mounted behind a problem, to notice a permission given in Settings.
  return (
    <View>
      {hasProblem && (
        <CameraProblem
          state={state}
          otherwise={otherwise}
          onRetry={() => setAttempt(attempt + 1)}
        />
      )}
      <View
        style={[styles.picture, { aspectRatio }, hasProblem && styles.none]}
      >
        <Camera
          key={attempt}
          {...cameraProps}
          active={inFront}
          torch={torch}
          onStatus={setStatus}
        />
        {state === 'starting' && (
          <ActivityIndicator
            aria-label="Starting the camera"
            size="large"
            color={palette.paper}
            style={StyleSheet.absoluteFill}
          />
        )}
        {state === 'ready' && children}
        {state === 'ready' && hasTorch && (
          <Tappable
            role="switch"
            label="Torch"
            aria-checked={torch}
            onPress={() => setTorch(!torch)}
            style={[styles.torch, torch && styles.lit]}
          >
            <Icon
              name={torch ? 'flashlight' : 'flashlight-off'}
              tone={torch ? 'ink' : 'inverse'}
            />
          </Tappable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.ink,
  },
  none: { display: 'none' },
  torch: {
    position: 'absolute',
    top: 8,
    right: 8,
    alignItems: 'center',
    borderRadius: 999,
    backgroundColor: palette.ink,
  },
  lit: { backgroundColor: palette.accent },
});
