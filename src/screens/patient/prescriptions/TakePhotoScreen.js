import { useRef, useState } from 'react';
import { Button } from '../../../components/Button';
import { CAMERA_PROBLEMS } from '../../../components/scanner/CameraProblem';
import { Viewfinder } from '../../../components/scanner/Viewfinder';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { choosePhotos } from '../../../device/photos';
import { useTask } from '../../../hooks/useTask';

export const TakePhotoScreen = ({ navigation, route }) => {
  const camera = useRef(null);
  const [state, setState] = useState('starting');
  const hasCamera = !(state in CAMERA_PROBLEMS);

  const take = useTask(async () => {
    const taken = hasCamera
      ? [(await camera.current.takePhoto()).uri]
      : await choosePhotos(route.params.room);
    if (taken.length > 0) {
      navigation.popTo('NewRequest', { taken }, { merge: true });
    }
  });

  return (
    <Screen
      title="Camera"
      footer={
        <Button
          icon={hasCamera ? 'camera-outline' : 'image-multiple-outline'}
          title={hasCamera ? 'Take photo' : 'Choose from library'}
          disabled={state === 'starting'}
          busy={take.busy}
          onPress={take.run}
        />
      }
    >
      <Viewfinder
        ref={camera}
        aspectRatio={3 / 4}
        otherwise="You can choose a photo from your library instead."
        onState={setState}
      />
      {hasCamera && (
        <Text center>
          Lay the prescription flat in good light, with all four corners in
          view.
        </Text>
      )}
    </Screen>
  );
};
