import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useDeckKeys from './useDeckKeys';
import { useDeckStore } from '../../../caching/deckStore';
import { swipe, undoPass, useLikesLeft } from '../../../caching/swipeQueue';
import { colors, radius, shadows, space } from '../../../utils/theme';
import IconButton from '../../common/IconButton';
import Text from '../../common/Text';

const FEW_LIKES = 10;

const withTopCard = (act) => () => {
  const [top] = useDeckStore.getState().cards;
  if (top) act(top);
};

export default function DeckActions({ onDetails }) {
  const { t } = useTranslation();
  const noCard = useDeckStore((deck) => deck.cards.length === 0);
  const canUndo = useDeckStore((deck) => deck.lastPass !== null);
  const likesLeft = useLikesLeft();
  const commands = useMemo(
    () => ({
      undo: undoPass,
      pass: withTopCard((card) => swipe(card, 'pass')),
      like: withTopCard((card) => swipe(card, 'like')),
      details: withTopCard(onDetails),
    }),
    [onDetails]
  );
  useDeckKeys(commands);
  const control = (name) => ({
    label: t(`matching.actions.${name}`),
    onPress: commands[name],
    disabled: name === 'undo' ? !canUndo : noCard,
  });

  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-undo"
        size={20}
        color="idleIcon"
        style={styles.small}
        {...control('undo')}
      />
      <IconButton icon="close" size={32} style={styles.large} {...control('pass')} />
      <View style={styles.likeSlot}>
        <IconButton
          icon="heart"
          size={30}
          color="onAccent"
          style={[styles.large, styles.like]}
          {...control('like')}
        />
        <View aria-live="polite" style={styles.allowanceSlot}>
          {likesLeft !== null && likesLeft <= FEW_LIKES && (
            <Text variant="caption" color="accent" growth="tight" style={styles.allowance}>
              {t('matching.likes.left', { count: likesLeft })}
            </Text>
          )}
        </View>
      </View>
      <IconButton
        icon="person"
        size={20}
        color="idleIcon"
        style={styles.small}
        {...control('details')}
      />
    </View>
  );
}

const disc = (size) => ({ width: size, height: size, backgroundColor: colors.surface });

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  small: { ...disc(46), ...shadows.card },
  large: { ...disc(62), ...shadows.floating },
  like: { backgroundColor: colors.accent },
  likeSlot: { zIndex: 1 },
  allowanceSlot: {
    position: 'absolute',
    left: -space.xxl,
    right: -space.xxl,
    bottom: -space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  allowance: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accentSoft,
    backgroundColor: colors.surface,
  },
});
