import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';

const CODE_TYPES = ['qr', 'ean-13', 'upc-a', 'ean-8'];

// `rawBytes` is added on Android by this project's patch of the library.
const asCode = ({ type, value, rawBytes }) => ({
  type,
  value: value ?? null,
  bytes: rawBytes ? Uint8Array.from(rawBytes) : null,
  sequence: null,
});

export const openCameraSettings = () => Linking.openSettings();

/** 'starting' until the user has answered, then 'denied' or null. */
const usePermissionProblem = () => {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [answered, setAnswered] = useState(hasPermission);

  // Android reports "denied" before it has ever asked, so ask without looking.
  useEffect(() => {
    if (!answered) {
      const done = () => setAnswered(true);
      requestPermission().then(done, done);
    }
  }, [answered, requestPermission]);

  if (hasPermission) {
    return null;
  }
  return answered ? 'denied' : 'starting';
};

/**
 * The back camera, filling its parent and running while `active`. With
 * `onCodes` it reports the codes of each frame; without, its ref can `takePhoto()`.
 * `onStatus` gets `{ state, hasTorch }`, where `state` is 'starting', 'ready',
 * 'denied', 'missing' or 'failed'.
 */
export const Camera = ({ ref, active, torch, qrOnly, onCodes, onStatus }) => {
  const camera = useRef(null);
  const device = useCameraDevice('back');
  const problem = usePermissionProblem() ?? (device ? null : 'missing');
  const [session, setSession] = useState('starting');
  const codeScanner = useCodeScanner({
    codeTypes: qrOnly ? ['qr'] : CODE_TYPES,
    onCodeScanned: codes => onCodes(codes.map(asCode)),
  });

  const state = problem ?? session;
  const hasTorch = Boolean(device?.hasTorch);
  useEffect(() => {
    onStatus({ state, hasTorch });
  }, [onStatus, state, hasTorch]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { path } = await camera.current.takePhoto();
      return { uri: path.startsWith('file://') ? path : `file://${path}` };
    },
  }));

  return problem || session === 'failed' ? null : (
    <VisionCamera
      ref={camera}
      style={StyleSheet.absoluteFill}
      // Android's default surface ignores rounded corners and scrolling.
      androidPreviewViewType="texture-view"
      device={device}
      zoom={device.neutralZoom}
      isActive={active}
      torch={torch && hasTorch ? 'on' : 'off'}
      photo={!onCodes}
      codeScanner={onCodes && codeScanner}
      onInitialized={() => setSession('ready')}
      onError={() => setSession('failed')}
    />
  );
};
