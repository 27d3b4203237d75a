import { Platform, TextInput as NativeTextInput } from 'react-native';

import { enlarged } from '../../device/textSize';
import { textGrowth } from '../../utils/theme';

// A phone's field grows with its text by itself.
const GROWING = Platform.select({ web: { fieldSizing: 'content' } });

export default function TextInput({ style, ...props }) {
  return (
    <NativeTextInput
      maxFontSizeMultiplier={textGrowth.full}
      style={enlarged([props.multiline && GROWING, style], textGrowth.full)}
      {...props}
    />
  );
}
