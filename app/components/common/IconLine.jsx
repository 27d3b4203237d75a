import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { colors, radius, space } from '../../utils/theme';

/** An `icon` on a pale disc, `gold` for VIP, with `children` beside it. */
export default function IconLine({ icon, gold, children }) {
  return (
    <View style={styles.line}>
      <View style={[styles.disc, gold && styles.gold]}>
        <Icon name={icon} size={20} color={gold ? 'gold' : 'accent'} />
      </View>
      <View style={styles.words}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentWash,
  },
  gold: { backgroundColor: colors.goldWash },
  words: { flex: 1, justifyContent: 'center' },
});
