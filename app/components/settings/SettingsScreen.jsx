import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import AccountExits from './AccountExits';
import NotificationToggles from './NotificationToggles';
import SwitchRow from './SwitchRow';
import { setPaused } from '../../caching/account';
import { useSession } from '../../stores/session';
import { errorText } from '../../utils/errors';
import BackHeader from '../common/BackHeader';
import FieldError from '../common/FieldError';
import QuestionRow from '../common/QuestionRow';
import Screen from '../common/Screen';
import Section from '../common/Section';
import Text from '../common/Text';

const SAFETY_PAGES = { blocked: 'Blocked', pastMatches: 'PastMatches', rules: 'SafetyRules' };

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const { paused, address } = useSession((session) => session.user);
  const pausing = useMutation({ mutationFn: setPaused });

  return (
    <Screen scroll header={<BackHeader title={t('title')} />}>
      <Section title={t('sections.notifications')}>
        <NotificationToggles />
      </Section>
      <Section title={t('sections.visibility')}>
        <SwitchRow
          label={t('pause')}
          hint={t('pauseHint')}
          on={pausing.isPending ? pausing.variables : paused}
          onChange={(on) => !pausing.isPending && pausing.mutate(on)}
        />
        <FieldError>{pausing.error && errorText(pausing.error)}</FieldError>
      </Section>
      <Section title={t('sections.safety')}>
        {Object.entries(SAFETY_PAGES).map(([page, screen]) => (
          <QuestionRow
            key={page}
            question={t(`${page}.title`)}
            placeholder={t(`${page}.hint`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Section>
      <Section title={t('sections.account')}>
        <Text variant="small">{t('signedInAs', { address })}</Text>
        <AccountExits />
      </Section>
    </Screen>
  );
}
