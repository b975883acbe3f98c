import JsBarcode from 'jsbarcode';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { isEan13 } from '../../rules/ean13';
import { fonts, palette } from '../styles/theme';
import { Fact } from './layout';

// In modules, the width of the thinnest bar. A scanner needs the blank margins.
const MARGIN = 11;
const WIDTH = 95 + 2 * MARGIN;
const HEIGHT = 38;
const BAR_HEIGHT = 28;
const GUARD_HEIGHT = 33;
const GUARDS = [0, 2, 46, 48, 92, 94];

const barsOf = code => {
  const drawn = {};
  JsBarcode(drawn, code, { format: 'EAN13', flat: true });
  const modules = drawn.encodings.map(part => part.data).join('');
  return Array.from(modules.matchAll(/1+/g), ({ index, 0: { length } }) => {
    const height = GUARDS.includes(index) ? GUARD_HEIGHT : BAR_HEIGHT;
    return `M${MARGIN + index} 0h${length}v${height}h${-length}z`;
  }).join('');
};

// The first digit stands in the margin, and the others under their own bars.
const digitX = place => MARGIN + (place ? place * 7 + (place > 6 ? 4 : 0) : -5);

/** An EAN-13 as it is printed on the box. Use it on white. */
export const Barcode = ({ code }) =>
  isEan13(code) ? (
    <View
      accessible
      role="img"
      aria-label={`Barcode ${code}`}
      style={styles.frame}
    >
      <Svg
        width={WIDTH * 2}
        height={HEIGHT * 2}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Path d={barsOf(code)} fill={palette.ink} />
        {[...code].map((digit, place) => (
          <SvgText
            key={place}
            x={digitX(place)}
            y={HEIGHT - 1}
            fill={palette.ink}
            fontFamily={fonts.regular.fontFamily}
            fontSize={9}
            textAnchor="middle"
          >
            {digit}
          </SvgText>
        ))}
      </Svg>
    </View>
  ) : (
    // A backup edited by hand can hold a number that has no bars.
    <Fact label="Barcode number">{code}</Fact>
  );

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', paddingTop: 4 },
});
