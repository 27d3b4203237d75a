import { BOOST_LENGTH } from '@adult-dating-chat/rules/matching/boost';
import { FREE_LIKES } from '@adult-dating-chat/rules/matching/likeAllowance';
import { MINUTE } from '@adult-dating-chat/rules/time';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CheckoutSheet from './CheckoutSheet';
import PlanCards from './PlanCards';
import { priceText } from './priceText';
import { buyPlan, restorePurchases, useEntitlement, usePlans } from '../../caching/vip';
import { showToast } from '../../stores/toast';
import { dayText } from '../../utils/dates';
import { errorText } from '../../utils/errors';
import BackHeader from '../common/BackHeader';
import Button from '../common/Button';
import ErrorState from '../common/ErrorState';
import FieldError from '../common/FieldError';
import Headline from '../common/Headline';
import HintBox from '../common/HintBox';
import IconLine from '../common/IconLine';
import Loading from '../common/Loading';
import Screen from '../common/Screen';
import Text from '../common/Text';

const USUAL_PLAN = 'vip_month';
const PERK_ICONS = { likes: 'eye', unlimited: 'infinite', filters: 'options', boost: 'flash' };
const PERK_FIGURES = { likes: FREE_LIKES, minutes: BOOST_LENGTH / MINUTE };

export default function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const plans = usePlans();
  const entitlement = useEntitlement();
  const [planId, setPlanId] = useState(USUAL_PLAN);
  const plan = plans.data?.find(({ id }) => id === planId) ?? plans.data?.[0];
  const billing = useMutation({
    mutationFn: (step) => (step === 'restore' ? restorePurchases() : buyPlan(plan.id)),
  });

  const control = (step, successKey) => ({
    busy: billing.isPending && billing.variables === step,
    disabled: billing.isPending && billing.variables !== step,
    onPress: () =>
      billing.mutate(step, {
        onSuccess(user) {
          if (!user) return;
          showToast(t(`vip.paywall.${user.isVip ? successKey : 'nothingToRestore'}`));
          if (user.isVip) navigation.goBack();
        },
      }),
  });

  const footer = plans.data && (
    <>
      <FieldError>{billing.error && errorText(billing.error)}</FieldError>
      {plan && (
        <Button
          label={t('vip.paywall.buy', { price: priceText(plan) })}
          {...control('buy', entitlement ? 'extended' : 'bought')}
        />
      )}
      <Button
        variant="plain"
        label={t('vip.paywall.restore')}
        {...control('restore', 'restored')}
      />
    </>
  );
  const offer = entitlement ? 'vip.paywall.extendLead' : 'vip.paywall.lead';
  const lead = [
    entitlement && t('vip.paywall.activeLead', { date: dayText(entitlement.expiresAt) }),
    t(plans.data?.length === 0 ? 'refusals.store_off' : offer),
  ];

  return (
    <Screen scroll header={<BackHeader title={t('common.vip')} />} footer={footer}>
      <Headline
        centered
        title={t(entitlement ? 'vip.paywall.activeTitle' : 'vip.paywall.title')}
        lead={lead.filter(Boolean).join(' ')}
      />
      {plans.isPending && <Loading />}
      {plans.isLoadingError && <ErrorState error={plans.error} onRetry={plans.refetch} />}
      {plan && <PlanCards plans={plans.data} chosen={plan} onChoose={setPlanId} />}
      {Object.entries(PERK_ICONS).map(([perk, icon]) => (
        <IconLine key={perk} icon={icon} gold>
          <Text variant="label">{t(`vip.paywall.perks.${perk}`)}</Text>
          <Text variant="small" color="muted">
            {t(`vip.paywall.perkDetails.${perk}`, PERK_FIGURES)}
          </Text>
        </IconLine>
      ))}
      {plan && <HintBox>{t('vip.paywall.simulated')}</HintBox>}
      {plan && <CheckoutSheet plan={plan} />}
    </Screen>
  );
}
