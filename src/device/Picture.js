import { Image } from 'expo-image';

/** `fit` is cover or contain. `onSize` gets the picture's own { width, height }. */
export const Picture = ({ uri, label, fit, style, onSize }) => (
  <Image
    source={{ uri }}
    accessibilityLabel={label}
    contentFit={fit}
    // By default the library would write a prescription to its disk cache.
    cachePolicy="none"
    onLoad={({ source }) => onSize?.(source)}
    style={style}
  />
);
