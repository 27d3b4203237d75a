import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import SettingsButton from './SettingsButton';
import { useLocateMe, useLocationAllowed } from './devicePosition';
import { useSession } from '../../../stores/session';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import HintBox from '../../common/HintBox';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';

/** Asks for the device's location while the deck is built round a city or an old position. */
export default function LocationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useSession(({ user }) => user?.location);
  const allowed = useLocationAllowed();
  const locating = useLocateMe();
  if (!location || (location.cityId === null && allowed !== false)) return null;

  const city = location.cityName;
  const idleAction = allowed ? 'matching.location.use' : 'matching.location.allow';
  const chooseCity = () => {
    locating.reset();
    navigation.navigate('CityPicker');
  };

  return (
    <>
      <HintBox
        pinned
        icon="location-outline"
        actionLabel={t(locating.isPending ? 'matching.location.finding' : idleAction)}
        onAction={() => !locating.isPending && locating.mutate()}>
        {t(city ? 'matching.location.nearCity' : 'matching.location.nearLastPlace', { city })}
      </HintBox>
      {locating.isError && (
        <Sheet
          title={t('matching.location.failed')}
          onClose={locating.reset}
          footer={<Button label={t('matching.location.chooseCity')} onPress={chooseCity} />}>
          <Text color="muted">{errorText(locating.error)}</Text>
          <SettingsButton error={locating.error} />
        </Sheet>
      )}
    </>
  );
}
