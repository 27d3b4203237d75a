import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import PhotoStrip from './PhotoStrip';
import { errorText } from '../../../utils/errors';
import { radius, space } from '../../../utils/theme';
import Button from '../Button';
import EmptyState from '../EmptyState';
import FieldError from '../FieldError';
import Icon from '../Icon';
import Loading from '../Loading';
import Photo from '../Photo';
import Tag from '../Tag';
import Text from '../Text';
import Touchable from '../Touchable';

// The rest of the window holds a heading, the strip, its buttons and the screen's own button.
const ROOM_AROUND_PREVIEW = 480;
const PREVIEW_HEIGHT = { min: 220, max: 400 };

/**
 * Adds, removes and reorders `photos`, a list of storage keys. `uploads` is from usePhotoUploads.
 * `renderBadge(storageKey)` may add a tag to the photo on show.
 */
export default function PhotosField({ photos, onChange, uploads, renderBadge }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [chosen, setChosen] = useState(null);
  const position = Math.max(photos.indexOf(chosen), 0);
  const selected = photos[position];
  const height = Math.min(
    Math.max(window.height - ROOM_AROUND_PREVIEW, PREVIEW_HEIGHT.min),
    PREVIEW_HEIGHT.max
  );

  function move(from, to) {
    setChosen(photos[from]);
    onChange(reorderItems(photos, from, to));
  }

  function remove() {
    setChosen(photos[position + 1] ?? photos[position - 1]);
    onChange(photos.filter((storageKey) => storageKey !== selected));
    uploads.dismissRefusals();
  }

  return (
    <View style={styles.field}>
      <UploadFailures {...uploads} />
      {selected && (
        <View>
          <Photo storageKey={selected} style={[styles.preview, { height }]} />
          <View style={styles.badges}>
            {position === 0 && <Tag tone="solid" label={t('profileForm.photos.main')} />}
            {renderBadge?.(selected)}
          </View>
        </View>
      )}
      {!selected && uploads.waiting > 0 && (
        <Loading label={t('profileForm.photos.uploading')} style={{ height }} />
      )}
      {!selected && uploads.waiting === 0 && (
        <EmptyState
          icon={height > PREVIEW_HEIGHT.min ? 'images-outline' : null}
          title={t('profileForm.photos.addHint')}
          style={[styles.empty, { minHeight: height }]}>
          <Button
            icon="add"
            variant="secondary"
            label={t('profileForm.photos.add')}
            onPress={uploads.add}
          />
        </EmptyState>
      )}
      <PhotoStrip
        photos={photos}
        selected={selected}
        waiting={uploads.waiting}
        onSelect={setChosen}
        onMove={move}
        onAdd={uploads.add}
      />
      {selected && (
        <View style={styles.tools}>
          <Tool name="add" icon="add-circle-outline" onPress={uploads.add} />
          <Tool
            name="earlier"
            icon="arrow-back"
            disabled={position === 0}
            onPress={() => move(position, position - 1)}
          />
          <Tool
            name="later"
            icon="arrow-forward"
            disabled={position === photos.length - 1}
            onPress={() => move(position, position + 1)}
          />
          <Tool name="remove" icon="trash-outline" onPress={remove} />
        </View>
      )}
      {photos.length > 1 && (
        <Text variant="caption" color="muted" centered>
          {t('profileForm.photos.dragHint')}
        </Text>
      )}
    </View>
  );
}

function UploadFailures({ failures, retry }) {
  const { t } = useTranslation();
  return (
    <>
      {failures.map(({ error, picked }, position) => (
        <FieldError key={position}>
          {picked?.fileName
            ? t('profileForm.photos.failure', { name: picked.fileName, reason: errorText(error) })
            : errorText(error)}
        </FieldError>
      ))}
      {retry && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('profileForm.photos.retry')}
          onPress={retry}
        />
      )}
    </>
  );
}

function Tool({ name, icon, ...props }) {
  const { t } = useTranslation();
  return (
    <Touchable label={t(`profileForm.photos.${name}`)} style={styles.tool} {...props}>
      <Icon name={icon} color="accent" />
      <Text variant="caption" growth="tight" centered>
        {t(`profileForm.photos.${name}Short`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.md },
  preview: { borderRadius: radius.card },
  badges: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  empty: { justifyContent: 'center', paddingVertical: space.lg },
  tools: { flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
