import { FREE_LIKES } from '@adult-dating-chat/rules/matching/likeAllowance';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { likesReturnText } from './likesReturnText';
import { useDeckStore } from '../../../caching/deckStore';
import { dismissLimitNotice } from '../../../caching/swipeQueue';
import Button from '../../common/Button';
import HintBox from '../../common/HintBox';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';

export default function OutOfLikesSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notice = useDeckStore((deck) => deck.limitNotice);
  const resetAt = useDeckStore((deck) => deck.allowance.likesResetAt);
  if (!notice) return null;

  function upgrade() {
    dismissLimitNotice();
    navigation.navigate('Paywall');
  }

  return (
    <Sheet
      title={t('refusals.out_of_likes')}
      onClose={dismissLimitNotice}
      footer={
        <>
          <Button label={t('vip.upgrade')} onPress={upgrade} />
          <Button
            variant="secondary"
            label={t('matching.keepBrowsing')}
            onPress={dismissLimitNotice}
          />
        </>
      }>
      <Text color="muted">
        {t('matching.likes.allowance', { limit: FREE_LIKES })}{' '}
        {t('matching.likes.returned', { count: notice.returned })}
      </Text>
      <HintBox icon="time-outline">{likesReturnText(resetAt)}</HintBox>
    </Sheet>
  );
}
