import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BoostButton from './boost/BoostButton';
import CardStack from './deck/CardStack';
import DeckActions from './deck/DeckActions';
import DeckNotice from './deck/DeckNotice';
import OutOfLikesSheet from './deck/OutOfLikesSheet';
import FilterSheet from './filters/FilterSheet';
import LocationBanner from './location/LocationBanner';
import { recheckDeck, useDeck } from '../../caching/deck';
import { openFilters } from '../../stores/filters';
import { useSession } from '../../stores/session';
import { space } from '../../utils/theme';
import BrandHeader from '../common/BrandHeader';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';

const editPreferences = () => openFilters(useSession.getState().user.preferences);

export default function DiscoverScreen({ navigation }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const { status, error } = useDeck();
  const showDetails = useCallback(
    (card, options) => navigation.navigate('MemberDetails', { card, swipeable: true, ...options }),
    [navigation]
  );
  useFocusEffect(
    useCallback(() => {
      recheckDeck({ cancelRefetch: false });
    }, [])
  );

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <BrandHeader>
          <BoostButton />
          <IconButton
            icon="options-outline"
            label={t('matching.filters.title')}
            onPress={editPreferences}
          />
        </BrandHeader>
      }>
      <LocationBanner />
      <View style={styles.table}>
        {status !== 'cards' && (
          <DeckNotice status={status} error={error} onEditFilters={editPreferences} />
        )}
        <CardStack onDetails={showDetails} />
      </View>
      {(status === 'cards' || status === 'loading') && <DeckActions onDetails={showDetails} />}
      {/* iOS presents one modal at a time, so the sheets step aside for the Paywall. */}
      {focused && <FilterSheet />}
      {focused && <OutOfLikesSheet />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: space.lg },
  table: { flex: 1, zIndex: 1 },
});
