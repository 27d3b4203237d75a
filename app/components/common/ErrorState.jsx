import { useTranslation } from 'react-i18next';

import Button from './Button';
import Notice from './Notice';
import { errorText } from '../../utils/errors';

/** Says why `error` left nothing to show, and offers `onRetry`. */
export default function ErrorState({ error, title, onRetry, busy, style }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={error?.code === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor="danger"
      title={title ?? t('common.errorTitle')}
      message={errorText(error)}
      style={style}>
      {onRetry && <Button label={t('common.tryAgain')} busy={busy} onPress={() => onRetry()} />}
    </Notice>
  );
}
