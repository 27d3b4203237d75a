import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import EmptyDeck from './EmptyDeck';
import { recheckDeck } from '../../../caching/deck';
import { useDeckStore } from '../../../caching/deckStore';
import { undoPass } from '../../../caching/swipeQueue';
import { colors, radius, shadows, space } from '../../../utils/theme';
import Button from '../../common/Button';
import ErrorState from '../../common/ErrorState';
import Loading from '../../common/Loading';
import Notice from '../../common/Notice';
import NoLocation from '../location/NoLocation';

/** What stands where the cards would, for each `status` of useDeck that has none. */
export default function DeckNotice({ status, error, onEditFilters }) {
  const { t } = useTranslation();
  const waiting = useDeckStore((deck) => deck.queue.length);
  const canUndo = useDeckStore((deck) => deck.lastPass !== null);
  if (status === 'loading') {
    return <Loading label={t('matching.deck.loading')} style={styles.blankCard} />;
  }

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.centre}>
      {status === 'noLocation' && <NoLocation />}
      {status === 'empty' && <EmptyDeck onEditFilters={onEditFilters} />}
      {status === 'offline' && (
        <Notice
          icon="cloud-offline-outline"
          title={t('matching.deck.offline')}
          message={t('matching.deck.offlineHint', { count: waiting })}
        />
      )}
      {status === 'error' && (
        <ErrorState title={t('matching.deck.failed')} error={error} onRetry={recheckDeck} />
      )}
      {canUndo && (
        <Button
          variant="plain"
          icon="arrow-undo"
          label={t('matching.actions.undo')}
          onPress={undoPass}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  blankCard: { borderRadius: radius.card, backgroundColor: colors.surface, ...shadows.card },
  centre: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingVertical: space.sm },
});
