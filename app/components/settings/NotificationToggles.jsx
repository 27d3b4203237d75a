import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import SwitchRow from './SwitchRow';
import { setNotification } from '../../caching/notifications';
import { useNotifications } from '../../stores/notifications';
import FieldError from '../common/FieldError';
import OpenSettingsButton from '../common/OpenSettingsButton';

export default function NotificationToggles() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.notifications' });
  const wanted = useNotifications();
  const switching = useMutation({ mutationFn: ({ kind, on }) => setNotification(kind, on) });
  const denied = switching.data === false;

  return (
    <>
      {Object.entries(wanted).map(([kind, isOn]) => (
        <SwitchRow
          key={kind}
          label={t(kind)}
          on={isOn}
          onChange={(on) => switching.mutate({ kind, on })}
        />
      ))}
      <FieldError>{denied && t('denied')}</FieldError>
      {denied && <OpenSettingsButton />}
    </>
  );
}
