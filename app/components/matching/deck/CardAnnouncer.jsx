import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import Text from '../../common/Text';
import { spokenCard } from '../../common/cardWords';

/** Reads each new top card aloud, so that a screen reader's focus can stay on Like and Pass. */
export default function CardAnnouncer({ card }) {
  const words = card ? spokenCard(card) : '';
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);

  // A browser has no announcements, only live regions.
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
