import { openCameraSettings } from '../../device/Camera';
import { Notice } from '../Notice';

export const CAMERA_PROBLEMS = {
  denied: {
    title: 'The camera is not allowed',
    advice: openCameraSettings
      ? 'You can allow it in Settings.'
      : 'You can allow it in the site settings, beside the address bar.',
  },
  missing: { title: 'No camera was found' },
  failed: {
    title: 'The camera could not start',
    advice: 'Another app may be using it.',
  },
};

/** Why there is no picture, and what to do. `otherwise` names the way on without a camera. */
export const CameraProblem = ({ state, otherwise, onRetry }) => {
  const { title, advice } = CAMERA_PROBLEMS[state];
  const action =
    state === 'denied' && openCameraSettings
      ? { title: 'Open settings', onPress: openCameraSettings }
      : {
          title: 'Try again',
          label: 'Try again to use the camera',
          onPress: onRetry,
        };
  return (
    <Notice icon="camera-off-outline" title={title} actions={[action]}>
      {[advice, otherwise].filter(Boolean).join(' ')}
    </Notice>
  );
};
