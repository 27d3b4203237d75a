import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

/** A photo, uncropped, in a `share` of the window's height. */
export default function WholePhoto({ source, share }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel={t('chat.photo')}
      contentFit="contain"
      style={{ height: height * share }}
    />
  );
}
