import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { blockMember, unmatch } from '../../caching/safety';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/errors';
import { colors, radius, space } from '../../utils/theme';
import BackHeader from '../common/BackHeader';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import IconButton from '../common/IconButton';
import Photo from '../common/Photo';
import Sheet from '../common/Sheet';
import Tag from '../common/Tag';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function ConversationHeader({ match, onReport, onEnded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);
  const { member } = match;
  const showMenu = () => {
    Keyboard.dismiss();
    setMenuOpen(true);
  };

  return (
    <View style={styles.header}>
      <BackHeader>
        <Touchable
          label={t('chat.about', { name: member.displayName })}
          onPress={() => navigation.navigate('MemberDetails', { card: member })}
          style={styles.member}>
          <View aria-hidden>
            <Photo storageKey={member.photos[0]} compact style={styles.photo} />
          </View>
          <Text variant="subheading" growth="tight" numberOfLines={1} style={styles.name}>
            {member.displayName}
          </Text>
        </Touchable>
        {member.isSample && <Tag tone="lavender" label={t('chat.sample')} style={styles.sample} />}
        <IconButton icon="ellipsis-horizontal" label={t('chat.menu')} onPress={showMenu} />
      </BackHeader>
      {menuOpen && (
        <Menu
          match={match}
          onReport={onReport}
          onEnded={onEnded}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </View>
  );
}

function Menu({ match, onReport, onEnded, onClose }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(null);
  const name = match.member.displayName;
  const ending = useMutation({
    mutationFn: (how) => (how === 'block' ? blockMember(match.member.id) : unmatch(match.id)),
    onSuccess(_, how) {
      onEnded();
      showToast(t(`chat.${how}.done`, { name }));
    },
  });
  const report = () => {
    onClose();
    onReport();
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="heart-dislike-outline"
          label={t('chat.unmatch.action')}
          onPress={() => setAsking('unmatch')}
        />
        <Button
          variant="secondary"
          icon="ban-outline"
          label={t('chat.block.action')}
          onPress={() => setAsking('block')}
        />
        <Button variant="secondary" icon="flag-outline" label={t('chat.report')} onPress={report} />
      </View>
      {asking && (
        <ConfirmSheet
          destructive
          title={t(`chat.${asking}.title`, { name })}
          message={t(`chat.${asking}.message`)}
          confirmLabel={t(`chat.${asking}.action`)}
          busy={ending.isPending}
          error={ending.error && errorText(ending.error)}
          onConfirm={() => ending.mutate(asking)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  member: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 36, height: 36, borderRadius: radius.pill },
  name: { flexShrink: 1 },
  sample: { alignSelf: 'center' },
  actions: { gap: space.sm },
});
