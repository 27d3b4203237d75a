import { useTranslation } from 'react-i18next';

import Text from './Text';

export default function Wordmark({ size = 24, color = 'accent', style, ...props }) {
  const { t } = useTranslation();
  // The script's last stroke leans past its box, and a phone would clip it.
  const metrics = { fontSize: size, lineHeight: size * 1.4, paddingRight: size / 8 };
  return (
    <Text variant="script" color={color} growth="none" style={[metrics, style]} {...props}>
      {t('common.appName')}
    </Text>
  );
}
