import { SvgXml } from 'react-native-svg';
import { AGE_COLORS, PIN_BOX_PX, pinRadius, pinSvg } from '../../../../core/map/reportPins.js';

/** A report's pin as a drawing. `age` is its step on the color scale. */
export function PinShape({ report, age = AGE_COLORS.length - 1, box = PIN_BOX_PX }) {
  const color = AGE_COLORS[age].ground;
  const xml = pinSvg({ type: report.type, radius: pinRadius(report), color, box });
  return <SvgXml aria-hidden width={box} height={box} style={{ flexShrink: 0 }} xml={xml} />;
}
