// react-native-web sets text in pixels, which ignore the browser's font size setting.
import { StyleSheet } from 'react-native';

const USUAL_FONT_SIZE = 16;

const preferred = parseFloat(getComputedStyle(document.documentElement).fontSize);
const scale = Math.max(1, preferred / USUAL_FONT_SIZE);

export const useTextScale = () => scale;

/** `style` with its text enlarged as a phone would, up to `limit` times. */
export function enlarged(style, limit) {
  const factor = Math.min(scale, limit);
  if (factor === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * factor, lineHeight: lineHeight && lineHeight * factor }];
}
