import { INTENTIONS, INTEREST_GROUPS, LIFESTYLE_GROUPS } from '@adult-dating-chat/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsVip } from '../../../caching/vip';
import { editFilters } from '../../../stores/filters';
import { groupsOf, optionsOf } from '../../../utils/vocabulary';
import ChoiceRow from '../../common/ChoiceRow';
import QuestionRow from '../../common/QuestionRow';

/** The four VIP rows. For a free member each is locked, and leads to the Paywall. */
export default function VipFilters({ filters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVip = useIsVip();
  const change = (name, value) => editFilters({ vipFilters: { ...filters, [name]: value } });
  const row = (name) => ({ question: t(`vip.filters.${name}`), placeholder: t('vip.filters.any') });

  if (!isVip) {
    return Object.keys(filters).map((name) => (
      <QuestionRow
        key={name}
        locked
        label={t('vip.filters.locked', row(name))}
        {...row(name)}
        onPress={() => navigation.navigate('Paywall')}
      />
    ));
  }

  const choices = {
    intention: [{ options: optionsOf(INTENTIONS) }],
    interests: groupsOf(INTEREST_GROUPS),
    lifestyle: groupsOf(LIFESTYLE_GROUPS),
  };
  return (
    <>
      {Object.entries(choices).map(([name, groups]) => (
        <ChoiceRow
          key={name}
          {...row(name)}
          subtitle={t('vip.filters.anyOf')}
          groups={groups}
          value={filters[name]}
          onChange={(value) => change(name, value)}
        />
      ))}
      <ChoiceRow
        single
        {...row('verifiedOnly')}
        groups={[
          {
            options: [
              { value: 'off', label: t('vip.filters.verifiedOff') },
              { value: 'on', label: t('vip.filters.verifiedOn') },
            ],
          },
        ]}
        value={filters.verifiedOnly ? 'on' : 'off'}
        onChange={(value) => change('verifiedOnly', value === 'on')}
      />
    </>
  );
}
