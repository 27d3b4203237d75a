import { useTranslation } from 'react-i18next';

import { useConnection } from '../../stores/connection';
import ErrorState from '../common/ErrorState';
import Loading from '../common/Loading';
import Notice from '../common/Notice';

/** Stands in for messages that are on their way, out of reach offline, or stopped by `error`. */
export default function NotLoaded({ error, onRetry }) {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  if (online) return error ? <ErrorState error={error} onRetry={onRetry} /> : <Loading />;
  return (
    <Notice
      icon="cloud-offline-outline"
      title={t('chat.historyOffline')}
      message={t('chat.historyOfflineHint')}
    />
  );
}
