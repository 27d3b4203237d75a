import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MatchPortraits from './MatchPortraits';
import { markMatchShown, showNextMatch, stopShowingMatches } from '../../../caching/matchesUnseen';
import { feelMatch } from '../../../device/haptics';
import { space } from '../../../utils/theme';
import Button from '../../common/Button';
import Tag from '../../common/Tag';
import TagList from '../../common/TagList';
import Text from '../../common/Text';
import Overlay from '../common/Overlay';

const TAGS_SHOWN = 3;

/** Params: the `match`. Closing it goes on to the next unseen one, if there is one. */
export default function MatchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, member } = route.params.match;
  const shared = member.sharedInterests.slice(0, TAGS_SHOWN);

  useEffect(() => {
    markMatchShown(id);
    feelMatch();
  }, [id]);
  useEffect(() => stopShowingMatches, []);

  const goOn = () => {
    const match = showNextMatch();
    if (match) navigation.setParams({ match });
    else navigation.goBack();
  };

  return (
    <Overlay
      label={t('matching.match.headline')}
      onClose={goOn}
      footer={
        <>
          <Button
            icon="chatbubble-ellipses"
            label={t('matching.match.sayHi')}
            onPress={() => navigation.replace('Chat', { matchId: id })}
          />
          <Button variant="secondary" label={t('matching.keepBrowsing')} onPress={goOn} />
        </>
      }>
      <View style={styles.body}>
        <MatchPortraits key={id} member={member} />
        <Text
          role="heading"
          variant="script"
          color="accent"
          centered
          growth="none"
          style={styles.headline}>
          {t('matching.match.headline')}
        </Text>
        <Text aria-live="polite" variant="label" centered>
          {t('matching.match.mutual', { name: member.displayName })}
        </Text>
        {member.isSample && <Tag tone="lavender" label={t('matching.card.sample')} />}
        <Text variant="small" color="muted" centered>
          {t('matching.card.inCommon', { percent: member.compatibility })}
        </Text>
        {shared.length > 0 && <TagList tags={shared} shared={shared} style={styles.tags} />}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', gap: space.sm, padding: space.lg, paddingTop: space.xxl },
  headline: { alignSelf: 'stretch', marginTop: space.lg, fontSize: 40, lineHeight: 56 },
  tags: { alignSelf: 'stretch', justifyContent: 'center' },
});
