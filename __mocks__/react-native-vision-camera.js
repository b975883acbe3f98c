import { act } from '@testing-library/react-native';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';

const mounted = new Set();

/** The phone's camera, as a test sees and steers it. It is reset before each test. */
export const phoneCamera = {
  reset() {
    /** What the user answers when asked for the camera. */
    this.allowed = true;
    /** Undefined on a phone without a camera. */
    this.device = { id: 'back', hasTorch: true, neutralZoom: 1 };
    this.photos = 0;
  },

  /** The props of the camera that is running, if one is. */
  get running() {
    return [...mounted].map(view => view.current).find(view => view.isActive);
  },

  /** Holds codes, in the library's own shape, before the lens for some frames. */
  show: (codes, frames = 5) =>
    act(async () => {
      for (let frame = 0; frame < frames; frame++) {
        phoneCamera.running.codeScanner.onCodeScanned(codes, {
          width: 1920,
          height: 1080,
        });
      }
    }),
};

phoneCamera.reset();
afterEach(() => phoneCamera.reset());

export const useCameraDevice = () => phoneCamera.device;

export const useCodeScanner = scanner => scanner;

export const useCameraPermission = () => {
  const [hasPermission, setHasPermission] = useState(false);
  const requestPermission = useCallback(async () => {
    setHasPermission(phoneCamera.allowed);
    return phoneCamera.allowed;
  }, []);
  return { hasPermission, requestPermission };
};

export const Camera = ({ ref, ...props }) => {
  const view = useRef();
  view.current = props;
  if (props.torch === 'on' && !props.device.hasTorch) {
    throw new Error('device/flash-unavailable');
  }

  useEffect(() => {
    mounted.add(view);
    view.current.onInitialized();
    return () => mounted.delete(view);
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!props.photo || !props.isActive) {
        throw new Error('capture/photo-not-enabled');
      }
      const scheme = Platform.OS === 'ios' ? 'file://' : '';
      return { path: `${scheme}/cache/photo-${++phoneCamera.photos}.jpg` };
    },
  }));

  return null;
};
