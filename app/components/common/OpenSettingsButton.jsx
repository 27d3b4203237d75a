import { useTranslation } from 'react-i18next';

import Button from './Button';
import { openAppSettings } from '../../device/appSettings';

/** Leads to where a denied permission can be given. A browser has no such place to open. */
export default function OpenSettingsButton() {
  const { t } = useTranslation();
  if (!openAppSettings) return null;
  return <Button variant="secondary" label={t('common.openSettings')} onPress={openAppSettings} />;
}
