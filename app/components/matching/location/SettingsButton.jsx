import { useTranslation } from 'react-i18next';

import { openAppSettings } from '../../../device/appSettings';
import Button from '../../common/Button';
import HintBox from '../../common/HintBox';

/** The way to take back a denial, if that is what `error` is. */
export default function SettingsButton({ error }) {
  const { t } = useTranslation();
  if (error?.code !== 'location_denied') return null;
  if (!openAppSettings) return <HintBox>{t('matching.location.browserSettings')}</HintBox>;
  return (
    <Button
      variant="secondary"
      label={t('matching.location.openSettings')}
      onPress={openAppSettings}
    />
  );
}
