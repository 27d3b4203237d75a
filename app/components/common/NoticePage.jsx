import { StyleSheet } from 'react-native';

import Notice from './Notice';
import Screen from './Screen';

/** A screen that is one centred Notice, which takes the other props, and a `footer`. */
export default function NoticePage({ footer, ...notice }) {
  return (
    <Screen scroll footer={footer} contentStyle={styles.content}>
      <Notice {...notice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: 0 },
});
