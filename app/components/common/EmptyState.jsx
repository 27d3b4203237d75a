import { StyleSheet } from 'react-native';

import Notice from './Notice';
import { colors, radius } from '../../utils/theme';

/** A dashed card with an `icon`, `title` and `message`; `children` are the next step's buttons. */
export default function EmptyState({ style, ...notice }) {
  return <Notice style={[styles.card, style]} {...notice} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.periwinkle,
    backgroundColor: colors.surface,
  },
});
