import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ReportTags from './ReportTags';
import ReviewedProfile from './ReviewedProfile';
import { momentText } from '../../utils/dates';
import { colors, panel, radius, space } from '../../utils/theme';
import Photo from '../common/Photo';
import Section from '../common/Section';
import Text from '../common/Text';

const shownOf = ({ displayName, bio, photos }) => [displayName, bio, ...photos];

/** Whether the member has put anything on their profile since the report. */
const hasAdded = (then, now) => shownOf(now).some((part) => !shownOf(then).includes(part));

export default function ReportEvidence({ report }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation' });
  const { reason, note, evidence, member } = report;
  const { profile, messages } = evidence;
  const showsNow = member && (!profile || hasAdded(profile, member));
  return (
    <>
      <ReportTags reason={reason} />
      {Boolean(note) && (
        <Section title={t('note')}>
          <Text>{note}</Text>
        </Section>
      )}
      {(profile || !member) && (
        <ReviewedProfile title={t('profileThen')} profile={profile} report={!showsNow && report} />
      )}
      {showsNow && <ReviewedProfile title={t('profileSince')} profile={member} report={report} />}
      <Section title={t('messages')}>
        {messages.length === 0 && <Text color="muted">{t('noMessages')}</Text>}
        {messages.map(({ fromReported, kind, body, photoKey, sentAt }, position) => (
          <View
            key={position}
            style={[styles.message, fromReported ? styles.reported : styles.reporter]}>
            <Text variant="caption" color="onBanner">
              {t(fromReported ? 'reported' : 'reporter', { time: momentText(sentAt) })}
            </Text>
            {kind === 'text' ? (
              <Text>{body}</Text>
            ) : (
              <Photo
                storageKey={photoKey}
                label={t('chatPhoto')}
                fit="contain"
                style={styles.photo}
              />
            )}
          </View>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  message: { ...panel, gap: space.xs },
  reported: { marginRight: space.xxl, backgroundColor: colors.accentStrip },
  reporter: { marginLeft: space.xxl },
  photo: { aspectRatio: 1, borderRadius: radius.control },
});
