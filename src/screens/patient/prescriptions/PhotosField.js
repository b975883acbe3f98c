import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { PHOTOS } from '../../../../rules/prescription';
import { Refusal } from '../../../../rules/refusal';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/FieldFrame';
import { Column, Row } from '../../../components/layout';
import { Photo } from '../../../components/request/Photo';
import { Text } from '../../../components/Text';
import { toastError } from '../../../components/toast';
import { clearLoosePhotos, discardOriginal } from '../../../device/photoFiles';
import { choosePhotos } from '../../../device/photos';
import { useTask } from '../../../hooks/useTask';
import { besideText } from '../../../styles/theme';
import { preparePhoto } from '../../../utils/preparePhoto';

/** The task that adds pictures to the form's photos, also those that the camera screen brings back. */
export const useAddPhotos = form => {
  const navigation = useNavigation();
  const taken = useRoute().params?.taken;

  const add = async original => {
    if (form.getValues('photos').length === PHOTOS.most) {
      throw new Refusal(
        `You can send up to ${PHOTOS.most} photos, so the rest were left out.`,
      );
    }
    const photo = await preparePhoto(original);
    form.setValue('photos', [...form.getValues('photos'), photo], {
      shouldDirty: true,
      shouldValidate: true,
    });
  };
  const adding = useTask(
    async originals => {
      try {
        for (const original of originals) {
          await add(original);
        }
      } finally {
        await Promise.allSettled(originals.map(discardOriginal));
      }
    },
    { inline: true },
  );

  useEffect(() => {
    if (taken) {
      navigation.setParams({ taken: undefined });
      adding.run(taken);
    }
  }, [taken, navigation, adding]);

  // What cannot be removed now goes when the next form closes.
  useEffect(() => () => clearLoosePhotos().catch(() => {}), []);

  return adding;
};

/** `value` is a list of URIs, and `adding` is from useAddPhotos. */
export const PhotosField = ({ value, error, adding, onChange }) => {
  const navigation = useNavigation();
  const room = PHOTOS.most - value.length;
  return (
    <Column>
      {value.length > 0 && (
        <Row wrap style={styles.photos}>
          {value.map((uri, n) => (
            <Column key={n} gap={0} style={styles.photo}>
              <Photo uri={uri} number={n + 1} />
              <Button
                kind="plain"
                title="Remove"
                label={`Remove photo ${n + 1}`}
                onPress={() =>
                  onChange(value.filter((_, other) => other !== n))
                }
              />
            </Column>
          ))}
        </Row>
      )}
      <Text tone="muted" aria-live="polite">
        {adding.busy
          ? 'Adding the photo…'
          : `Up to ${PHOTOS.most} photos. Check that every line can be read.`}
      </Text>
      {room > 0 && (
        <>
          <Button
            kind="outline"
            icon="camera-outline"
            title="Use the camera"
            disabled={adding.busy}
            onPress={() => navigation.navigate('TakePhoto', { room })}
          />
          <Button
            kind="outline"
            icon="image-multiple-outline"
            title="Choose from library"
            disabled={adding.busy}
            onPress={() => choosePhotos(room).then(adding.run, toastError)}
          />
        </>
      )}
      <FieldError>{adding.error ?? error}</FieldError>
    </Column>
  );
};

const styles = StyleSheet.create({
  photos: { alignItems: 'flex-end' },
  photo: { width: besideText(100) },
});
