import { useTranslation } from 'react-i18next';

import Button from '../common/Button';
import NoticePage from '../common/NoticePage';

/** In a browser, stands in for the app while another tab runs it. Loading again takes it back. */
export default function ElsewhereScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'auth.elsewhere' });
  return (
    <NoticePage
      icon="copy-outline"
      title={t('title')}
      message={t('message')}
      footer={<Button label={t('useHere')} onPress={() => window.location.reload()} />}
    />
  );
}
