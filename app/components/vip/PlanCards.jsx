import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { priceText } from './priceText';
import { colors, radius, space } from '../../utils/theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const DAYS_IN_WEEK = 7;

const weekly = ({ price, days, currency }) =>
  priceText({ price: (price / days) * DAYS_IN_WEEK, currency });

export default function PlanCards({ plans, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('vip.paywall.plans')} style={styles.plans}>
      {plans.map((plan) => (
        <Touchable
          key={plan.id}
          role="radio"
          aria-checked={plan === chosen}
          onPress={() => onChoose(plan.id)}
          style={[styles.plan, plan === chosen && styles.chosen]}>
          <Text variant="smallLabel" color={plan === chosen ? 'accent' : 'text'} centered>
            {t('vip.paywall.days', plan)}
          </Text>
          <Text variant="subheading" centered>
            {priceText(plan)}
          </Text>
          <Text variant="caption" color="onBanner" centered>
            {t('vip.paywall.perWeek', { price: weekly(plan) })}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  plan: {
    flexGrow: 1,
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
