import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { priceText } from './priceText';
import { closeCheckout, useCheckout } from '../../stores/checkout';
import Button from '../common/Button';
import HintBox from '../common/HintBox';
import Sheet from '../common/Sheet';

const cancel = () => closeCheckout('cancel');

/** The simulated store's payment sheet, where the buyer picks how the payment ends. */
export default function CheckoutSheet({ plan }) {
  const { t } = useTranslation();
  const open = useCheckout(({ resolve }) => resolve !== null);
  useEffect(() => cancel, []);
  const ending = (outcome) => ({
    label: t(`vip.checkout.${outcome}`),
    onPress: () => closeCheckout(outcome),
  });

  return (
    <Sheet
      visible={open}
      title={t('vip.checkout.title')}
      subtitle={t('vip.checkout.order', { days: plan.days, price: priceText(plan) })}
      onClose={cancel}
      footer={
        <>
          <Button {...ending('approve')} />
          <Button variant="secondary" {...ending('refuse')} />
          <Button variant="plain" label={t('common.cancel')} onPress={cancel} />
        </>
      }>
      <HintBox>{t('vip.paywall.simulated')}</HintBox>
    </Sheet>
  );
}
