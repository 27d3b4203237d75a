import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, space } from '../../../utils/theme';
import IconButton from '../../common/IconButton';
import Text from '../../common/Text';

const KEY_STEPS = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

/** A whole number within `range`, `shown` in a pill. The end buttons reach what a thumb cannot. */
export default function ValueSlider({ label, shown, range: { min, max }, value, onChange }) {
  const { t } = useTranslation();
  const move = (step) => onChange(Math.min(max, Math.max(min, value + step)));
  // The slider's web build takes no keys of its own.
  const onKeyDown = (event) => {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    move(KEY_STEPS[event.key]);
  };
  const stepper = (icon, step, labelKey) => (
    <IconButton
      icon={icon}
      size={26}
      color="idleIcon"
      label={t(labelKey, { label })}
      onPress={() => move(step)}
    />
  );

  return (
    <View>
      <View style={styles.head}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <View style={styles.pill}>
          <Text variant="smallLabel" color="accent" growth="headline" centered>
            {shown}
          </Text>
        </View>
      </View>
      <View style={styles.controls}>
        {stepper('remove-circle-outline', -1, 'matching.filters.less')}
        <Slider
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={shown}
          tabIndex={0}
          tapToSeek
          step={1}
          minimumValue={min}
          maximumValue={max}
          value={value}
          onValueChange={onChange}
          onSlidingComplete={onChange}
          onKeyDown={onKeyDown}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.accentSoft}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        {stepper('add-circle-outline', 1, 'matching.filters.more')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  pill: {
    minWidth: 80,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentWash,
  },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  slider: { flex: 1, height: sizes.target },
});
