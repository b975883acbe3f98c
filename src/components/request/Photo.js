import { useCallback, useState } from 'react';
import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Picture } from '../../device/Picture';
import { useLoad } from '../../hooks/useLoad';
import { readImage } from '../../redux/thunks/prescriptions';
import { ORIENTATIONS, palette, radius } from '../../styles/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Loading } from '../Loading';
import { Tappable } from '../Tappable';
import { Heading } from '../Text';

// Small print on an A4 sheet can be read at this width.
const READING_WIDTH = 1000;

export const Thumbnail = ({ uri }) =>
  uri ? (
    <Picture
      uri={uri}
      label="First photo"
      fit="cover"
      style={styles.thumbnail}
    />
  ) : null;

const Enlarged = ({ uri, label, aspectRatio, onClose }) => {
  const insets = useSafeAreaInsets();
  const width = Math.max(useWindowDimensions().width, READING_WIDTH);
  return (
    <Modal
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Row spread style={[styles.head, { marginTop: insets.top }]}>
        <Heading>{label}</Heading>
        <Button kind="outline" icon="close" title="Close" onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <ScrollView horizontal tabIndex={0}>
          <Picture
            uri={uri}
            label={label}
            style={{ width, height: width / aspectRatio }}
          />
        </ScrollView>
      </ScrollView>
    </Modal>
  );
};

/** A whole photo, as wide as its parent. A tap enlarges it over the whole window. */
export const Photo = ({ uri, number }) => {
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [enlarged, setEnlarged] = useState(false);
  const label = `Photo ${number}`;
  return (
    <>
      <Tappable
        label={`Enlarge photo ${number}`}
        onPress={() => setEnlarged(true)}
        style={styles.frame}
      >
        <Picture
          uri={uri}
          label={label}
          fit="contain"
          onSize={({ width, height }) => setAspectRatio(width / height)}
          style={[styles.whole, { aspectRatio }]}
        />
        <View style={styles.lens}>
          <Icon name="magnify-plus-outline" tone="inverse" />
        </View>
      </Tappable>
      {enlarged && (
        <Enlarged
          {...{ uri, label, aspectRatio }}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
  );
};

const SentPhoto = ({ path, number }) => {
  const [uri, setUri] = useState(null);
  const load = useCallback(
    () => async dispatch => setUri(await dispatch(readImage(path))),
    [path],
  );
  const loading = useLoad(load, uri !== null);
  return uri ? (
    <Photo uri={uri} number={number} />
  ) : (
    <Loading
      {...loading}
      error={loading.error && `Photo ${number} could not be loaded.`}
      rows={1}
    />
  );
};

/** The photos of a request that the server holds. */
export const SentPhotos = ({ request }) =>
  request.imagePaths.map((path, n) => (
    <SentPhoto key={path} path={path} number={n + 1} />
  ));

const styles = StyleSheet.create({
  thumbnail: {
    width: 64,
    height: 64,
    borderStyle: 'solid',
    borderWidth: 1,
    borderColor: palette.track,
    borderRadius: radius.badge,
  },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.track,
    borderRadius: radius.badge,
    backgroundColor: palette.paper,
  },
  whole: { width: '100%' },
  lens: {
    position: 'absolute',
    right: 4,
    top: 4,
    padding: 4,
    borderRadius: 999,
    backgroundColor: palette.scrim,
  },
  head: { paddingHorizontal: 16, paddingVertical: 8 },
});
