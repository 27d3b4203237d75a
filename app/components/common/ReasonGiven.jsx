import { useTranslation } from 'react-i18next';

import HintBox from './HintBox';
import { labelOf } from '../../utils/vocabulary';

/** The `reason` that a moderator gave; nothing without one. */
export default function ReasonGiven({ reason }) {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <HintBox icon="flag-outline">{t('common.reasonGiven', { reason: labelOf(reason) })}</HintBox>
  );
}
