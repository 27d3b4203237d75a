import { useTranslation } from 'react-i18next';

import NoticePage from '../common/NoticePage';

export default function UnderageScreen() {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon="hand-left-outline"
      title={t('refusals.underage')}
      message={t('auth.underageLead')}
    />
  );
}
