import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Compatibility from './Compatibility';
import SafetyActions from './SafetyActions';
import { useDeckStore } from '../../../caching/deckStore';
import { swipe } from '../../../caching/swipeQueue';
import { colors, space } from '../../../utils/theme';
import Button from '../../common/Button';
import HintBox from '../../common/HintBox';
import IconButton from '../../common/IconButton';
import TagList from '../../common/TagList';
import Text from '../../common/Text';
import CardCaption from '../common/CardCaption';
import Overlay from '../common/Overlay';
import PhotoPager from '../common/PhotoPager';

const PHOTO_SHARE_OF_SCREEN = 0.35;

/**
 * Params: a `card`, and to offer Like and Pass, `swipeable` from the deck or `admirer` from Likes.
 * `scoreFirst` is for someone who tapped the score, which a long bio would push out of sight.
 */
export default function MemberDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { card, swipeable, admirer, scoreFirst } = route.params;
  const { height } = useWindowDimensions();
  const inDeck = useDeckStore((deck) => deck.cards.some(({ id }) => id === card.id));
  const close = () => navigation.goBack();
  const choice = (action) => ({
    label: t(`matching.actions.${action}`),
    disabled: !inDeck && !admirer,
    style: styles.choice,
    onPress() {
      close();
      swipe(card, action);
    },
  });

  return (
    <Overlay
      label={t('matching.details.title', { name: card.displayName })}
      onClose={close}
      corner={
        <IconButton
          icon="close"
          color="onAccent"
          label={t('common.close')}
          onPress={close}
          style={styles.close}
        />
      }
      footer={
        (swipeable || admirer) && (
          <View style={styles.choices}>
            <Button variant="secondary" icon="close" {...choice('pass')} />
            <Button icon="heart" {...choice('like')} />
          </View>
        )
      }>
      <PhotoPager card={card} headroom={height * PHOTO_SHARE_OF_SCREEN}>
        <CardCaption card={card} whole />
      </PhotoPager>
      <View style={styles.body}>
        {card.isSample && <HintBox>{t('matching.details.sample')}</HintBox>}
        {scoreFirst && <Compatibility card={card} />}
        {Boolean(card.bio) && <Text>{card.bio}</Text>}
        {!scoreFirst && <Compatibility card={card} />}
        <Tags
          title={t('matching.why.interests')}
          tags={card.interests}
          shared={card.sharedInterests}
        />
        <Tags
          title={t('matching.why.lifestyle')}
          tags={card.lifestyle}
          shared={card.sharedLifestyle}
        />
        <SafetyActions card={card} fromDiscover={swipeable} />
      </View>
    </Overlay>
  );
}

function Tags({ title, tags, shared }) {
  if (tags.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <TagList tags={tags} shared={shared} />
    </View>
  );
}

const styles = StyleSheet.create({
  close: { backgroundColor: colors.scrim },
  body: { gap: space.xl, padding: space.lg },
  section: { gap: space.sm },
  choices: { flexDirection: 'row', gap: space.sm },
  choice: { flex: 1 },
});
