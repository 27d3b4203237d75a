import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSession } from '../../stores/session';
import { colors, space } from '../../utils/theme';
import Button from '../common/Button';
import HintBox from '../common/HintBox';
import IconLine from '../common/IconLine';
import Screen from '../common/Screen';
import Text from '../common/Text';
import Wordmark from '../common/Wordmark';

const PROMISES = {
  ranked: 'sparkles-outline',
  mutual: 'chatbubbles-outline',
  adults: 'shield-checkmark-outline',
};

const NARROW_WINDOW = 360;

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const expired = useSession((session) => session.expired);
  const narrow = useWindowDimensions().width < NARROW_WINDOW;
  const startWith = (method) => ({
    label: t(`auth.${method}.start`),
    onPress: () => navigation.navigate('Address', { method }),
  });

  const footer = (
    <>
      {expired && <HintBox pinned>{t('refusals.session_over')}</HintBox>}
      <Button icon="mail-outline" {...startWith('email')} />
      <Button icon="call-outline" variant="secondary" {...startWith('phone')} />
    </>
  );

  return (
    <Screen scroll footer={footer} style={styles.page} contentStyle={styles.content}>
      <Wordmark role="heading" size={narrow ? 34 : 42} />
      <Text variant={narrow ? 'heading' : 'display'}>{t('auth.tagline')}</Text>
      <View style={styles.promises}>
        {Object.entries(PROMISES).map(([promise, icon]) => (
          <IconLine key={promise} icon={icon}>
            <Text color="muted">{t(`auth.promises.${promise}`)}</Text>
          </IconLine>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface },
  content: { justifyContent: 'center' },
  promises: { gap: space.md, marginTop: space.xl },
});
