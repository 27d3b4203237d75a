import { useTranslation } from 'react-i18next';

import { openAppSettings } from '../../../device/appSettings';
import HintBox from '../../common/HintBox';
import OpenSettingsButton from '../../common/OpenSettingsButton';

/** The way to take back a denial, if that is what `error` is. */
export default function SettingsButton({ error }) {
  const { t } = useTranslation();
  if (error?.code !== 'location_denied') return null;
  if (!openAppSettings) return <HintBox>{t('matching.location.browserSettings')}</HintBox>;
  return <OpenSettingsButton />;
}
