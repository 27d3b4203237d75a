import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StepPage from './StepPage';
import { saveLocation } from '../../caching/me';
import { currentPosition } from '../../device/position';
import { useSession } from '../../stores/session';
import { errorText } from '../../utils/errors';
import { colors, radius, shadows, space } from '../../utils/theme';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import IconLine from '../common/IconLine';
import OpenSettingsButton from '../common/OpenSettingsButton';
import Text from '../common/Text';

export default function LocationStep({ page }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useSession(({ user }) => user?.location);
  const prefersCity = useRef(false);

  const locating = useMutation({
    async mutationFn() {
      prefersCity.current = false;
      const position = await currentPosition();
      // A slow fix must not replace a city chosen in the meantime.
      if (!prefersCity.current) await saveLocation(position);
    },
  });

  function chooseCity() {
    prefersCity.current = true;
    locating.reset();
    navigation.navigate('CityPicker');
  }

  const denied = locating.error?.code === 'location_denied';
  const usesDevice = location && !location.cityName;

  return (
    <StepPage {...page} ready={Boolean(location)}>
      <FieldError>{locating.error && errorText(locating.error)}</FieldError>
      {location && (
        <View style={styles.card}>
          <IconLine icon="checkmark">
            <Text variant="strong">{location.cityName ?? t('onboarding.location.device')}</Text>
            <Text variant="small" color="muted">
              {t(`onboarding.location.${usesDevice ? 'deviceMessage' : 'cityMessage'}`)}
            </Text>
          </IconLine>
        </View>
      )}
      <View style={styles.choices}>
        {!usesDevice && (
          <Button
            variant={location || locating.isError ? 'secondary' : 'primary'}
            icon="navigate-outline"
            label={t(`onboarding.location.${locating.isPending ? 'locating' : 'useDevice'}`)}
            busy={locating.isPending}
            onPress={() => locating.mutate()}
          />
        )}
        <Button
          variant={!location && locating.isError ? 'primary' : 'secondary'}
          icon="search-outline"
          label={t('onboarding.location.chooseCity')}
          onPress={chooseCity}
        />
        {denied && <OpenSettingsButton />}
      </View>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
