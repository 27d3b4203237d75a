import { useWindowDimensions } from 'react-native';

/** How many times its usual size the member has asked text to be. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A phone enlarges text by itself. */
export const enlarged = (style) => style;
