import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from './Button';
import Chip from './Chip';
import FieldError from './FieldError';
import Sheet from './Sheet';
import Text from './Text';
import { space } from '../../utils/theme';

/**
 * Edits a draft of `value`: the button calls `onSave(draft)` and `onClose`; closing discards it.
 * `groups` is `[{title?, options: [{value, label}]}]`. `value` is a list of `min` to `max`
 * choices, or with `single` one choice or null. `onePerGroup` makes a group's options exclusive.
 */
export default function ChipSheet({ visible = true, ...props }) {
  return visible ? <OpenChipSheet {...props} /> : null;
}

function OpenChipSheet({
  groups,
  value,
  single,
  onePerGroup,
  min = single ? 1 : 0,
  max,
  saveLabel,
  onSave,
  ...sheet
}) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(single ? [value].filter(Boolean) : value);
  const [overLimit, setOverLimit] = useState(false);
  const missing = min - draft.length;

  function withChoice(choice, { options }) {
    if (single) return [choice];
    if (draft.includes(choice)) return draft.filter((chosen) => chosen !== choice);
    const rivals = onePerGroup ? options.map((option) => option.value) : [];
    return [...draft.filter((chosen) => !rivals.includes(chosen)), choice];
  }

  function toggle(choice, group) {
    const next = withChoice(choice, group);
    const tooMany = next.length > max;
    setOverLimit(tooMany);
    if (!tooMany) setDraft(next);
  }

  function save() {
    onSave(single ? (draft[0] ?? null) : draft);
    sheet.onClose();
  }

  const footer = (
    <>
      <FieldError>{overLimit && t('common.chooseLimit', { max })}</FieldError>
      {max && !overLimit && (
        <Text variant="small" color="muted" centered aria-live="polite">
          {missing > 0
            ? t('common.chooseMore', { count: missing })
            : t('common.chosenOf', { count: draft.length, max })}
        </Text>
      )}
      <Button label={saveLabel ?? t('common.done')} disabled={missing > 0} onPress={save} />
    </>
  );

  return (
    <Sheet footer={footer} {...sheet}>
      {groups.map((group, position) => (
        <View key={position} style={styles.group}>
          {group.title && (
            <Text variant="smallLabel" color="muted">
              {group.title}
            </Text>
          )}
          <View
            role={single ? 'radiogroup' : 'group'}
            aria-label={group.title ?? sheet.title}
            style={styles.chips}>
            {group.options.map((option) => (
              <Chip
                key={option.value}
                role={single ? 'radio' : 'checkbox'}
                label={option.label}
                selected={draft.includes(option.value)}
                onPress={() => toggle(option.value, group)}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
