import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';

import { usePeopleCount } from '../../../caching/preferences';
import Text from '../../common/Text';

/** How many people fit the `draft`; grey while the count is catching up with it. */
export default function PeopleCount({ draft }) {
  const { t } = useTranslation();
  const { count, settled, unavailable } = usePeopleCount(draft);
  const counted =
    count === undefined
      ? t('matching.filters.counting')
      : t('matching.filters.fit', { count, shown: count.toLocaleString() });
  const words = unavailable ? t('matching.filters.noCount') : counted;

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && settled) AccessibilityInfo.announceForAccessibility(words);
  }, [settled, words]);

  return (
    <Text
      aria-live="polite"
      variant="smallLabel"
      color={settled && !unavailable ? 'text' : 'muted'}
      centered>
      {words}
    </Text>
  );
}
