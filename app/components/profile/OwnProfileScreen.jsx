import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ProfileFacts from './ProfileFacts';
import Shortcuts from './Shortcuts';
import { mainPhotoKey, useSession } from '../../stores/session';
import { radius, space } from '../../utils/theme';
import BrandHeader from '../common/BrandHeader';
import Button from '../common/Button';
import HintBox from '../common/HintBox';
import Photo from '../common/Photo';
import QuestionRow from '../common/QuestionRow';
import Screen from '../common/Screen';
import Tag from '../common/Tag';
import Text from '../common/Text';

const BADGES = {
  none: { icon: 'shield-outline' },
  pending: { icon: 'hourglass-outline' },
  approved: { icon: 'shield-checkmark', tone: 'accent' },
  rejected: { icon: 'alert-circle-outline' },
};

export default function OwnProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const storageKey = useSession(mainPhotoKey);
  const { displayName, age, verification } = user;
  const pendingPhotos = user.photos.filter(({ moderation }) => moderation === 'pending').length;

  return (
    <Screen scroll header={<BrandHeader />}>
      <View style={styles.identity}>
        <Photo storageKey={storageKey} compact style={styles.portrait} />
        <Text role="heading" variant="title" centered>
          {t('common.nameAndAge', { displayName, age })}
        </Text>
        <View style={styles.badges}>
          <Tag label={t(`profile.verification.${verification}`)} {...BADGES[verification]} />
          {user.isVip && <Tag tone="gold" icon="star" label={t('common.vip')} />}
        </View>
      </View>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('profile.edit')}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      {(verification === 'none' || verification === 'rejected') && (
        <HintBox
          icon="shield-checkmark-outline"
          actionLabel={t('profile.verify')}
          onAction={() => navigation.navigate('Verification')}>
          {t('profile.verifyHint')}
        </HintBox>
      )}
      {user.paused && <HintBox icon="pause-circle-outline">{t('profile.paused')}</HintBox>}
      <Shortcuts vipUntil={user.vipUntil} />
      {user.role === 'moderator' && (
        <QuestionRow
          question={t('moderation.title')}
          placeholder={t('profile.moderationHint')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
      <ProfileFacts user={user} />
      {pendingPhotos > 0 && (
        <HintBox icon="images-outline">
          {t('profile.photosPending', { count: pendingPhotos })}
        </HintBox>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm },
  portrait: { width: 110, height: 110, borderRadius: radius.pill },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
