import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

/** Asks before unsaved input is dropped. It takes `visible`, `onConfirm` and `onClose`. */
export default function DiscardSheet(props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}
