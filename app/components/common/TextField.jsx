import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import FieldError from './FieldError';
import Text from './Text';
import TextInput from './TextInput';
import { colors, fonts, radius, space } from '../../utils/theme';

/**
 * An outlined card with its `label` and any `count` of characters inside, and an `error` or a `hint`
 * below. The rest is TextInput's.
 */
export default function TextField({
  ref,
  label,
  count,
  hint,
  error,
  invalid = Boolean(error),
  style,
  inputStyle,
  onBlur,
  ...input
}) {
  const inputRef = useRef(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current);

  return (
    <View style={[styles.field, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[styles.card, focused && styles.focused, invalid && styles.invalid]}>
        <View style={styles.heading}>
          <Text aria-hidden variant="caption" color="muted">
            {label}
          </Text>
          {count && (
            <Text variant="caption" color={invalid ? 'danger' : 'muted'}>
              {count}
            </Text>
          )}
        </View>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={invalid}
          placeholderTextColor={colors.idleIcon}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
          {...input}
        />
      </Pressable>
      <FieldError>{error}</FieldError>
      {hint && !error && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  card: {
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    width: '100%',
    minHeight: 34,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: 6, textAlignVertical: 'top' },
});
