import { PHOTO_COUNT } from '@adult-dating-chat/rules/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { colors, radius } from '../../../utils/theme';
import Icon from '../Icon';
import Photo from '../Photo';
import Touchable from '../Touchable';

const SLOT_SHAPE = 1.25;

/** Every photo slot in one row: `photos` to choose and drag, `waiting` uploads, then empty ones. */
export default function PhotoStrip({ photos, selected, waiting, onSelect, onMove, onAdd }) {
  const { t } = useTranslation();
  const [rowWidth, setRowWidth] = useState(0);
  const slotCount = Math.max(PHOTO_COUNT.max, photos.length);
  const slot = { width: rowWidth / slotCount, height: (rowWidth / slotCount) * SLOT_SHAPE };

  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      <View style={{ width: slot.width * photos.length }}>
        <ReorderableList
          horizontal
          showsHorizontalScrollIndicator={false}
          bounces={false}
          data={photos}
          keyExtractor={(storageKey) => storageKey}
          onReorder={({ from, to }) => onMove(from, to)}
          renderItem={({ item, index }) => (
            <Thumbnail
              storageKey={item}
              label={t('profileForm.photos.position', {
                position: index + 1,
                count: photos.length,
              })}
              selected={item === selected}
              onSelect={() => onSelect(item)}
              style={slot}
            />
          )}
        />
      </View>
      {Array.from({ length: slotCount - photos.length }, (_, position) => (
        <Pressable
          key={position}
          aria-hidden
          tabIndex={-1}
          onPress={onAdd}
          style={[styles.slot, slot]}>
          <View style={styles.empty}>
            {position < waiting ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Icon name="add" size={20} color="outline" />
            )}
          </View>
        </Pressable>
      ))}
    </View>
  );
}

function Thumbnail({ storageKey, label, selected, onSelect, style }) {
  const drag = useReorderableDrag();
  return (
    <Touchable
      label={label}
      aria-current={selected}
      // A browser takes a long press for its own menu, so the drag starts on touch.
      onPressIn={drag}
      onPress={onSelect}
      style={[styles.slot, styles.handle, style, selected && styles.selected]}>
      <Photo storageKey={storageKey} compact style={styles.photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  slot: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.control },
  handle: { touchAction: 'none' },
  selected: { borderColor: colors.accent },
  photo: { flex: 1, borderRadius: radius.control - 4, pointerEvents: 'none' },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control - 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.periwinkle,
    backgroundColor: colors.surface,
  },
});
