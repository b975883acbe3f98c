// expo-image would bring Expo's whole runtime, with its uses of eval, into the page.
import { unstable_createElement as createElement } from 'react-native';

export const Picture = ({ uri, label, fit, style, onSize }) =>
  createElement('img', {
    src: uri,
    alt: label,
    onLoad: ({ target }) =>
      onSize?.({ width: target.naturalWidth, height: target.naturalHeight }),
    style: [style, { objectFit: fit }],
  });
