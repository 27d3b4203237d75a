import { useWindowDimensions } from 'react-native';

import { useTextScale } from '../../device/textSize';
import { sizes } from '../../utils/theme';

const ROOM_FOR_A_ROW = 270;

/** True when text is so large for the screen that what sits side by side should stack. */
export default function useStacked() {
  const width = Math.min(useWindowDimensions().width, sizes.column);
  return width / useTextScale() < ROOM_FOR_A_ROW;
}
