import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { Icon } from '../../../../components/Icon';
import { TextField } from '../../../../components/TextField';
import { Touchable } from '../../../../components/Touchable';
import {
  MAX_PHOTOS_PER_DEFECT,
  removePhoto,
  updateItem,
  type DraftItem,
} from '../../../../domain/inspections/draft';
import { useColors } from '../../../../theme/ThemeContext';
import { PHOTO_TILE_STYLE, PhotoStrip } from '../PhotoStrip';
import { CameraDeniedSheet } from './CameraDeniedSheet';
import type { SectionProps } from './draftForm';
import { useIsAddingPhotos, usePhotoPicker } from './usePhotoPicker';

const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera-plus-outline', label: 'take a photo' },
  { source: 'library', icon: 'image-multiple-outline', label: 'choose photos' },
] as const;

type Props = SectionProps & Readonly<{ item: DraftItem; partLabel: string }>;

export function DefectEditor({ form, item, partLabel }: Props): ReactNode {
  const colors = useColors();
  const picker = usePhotoPicker({ draftId: form.draft.id, itemId: item.id });
  const isAddingPhotos = useIsAddingPhotos(form.draft.id);

  return (
    <View style={styles.editor}>
      <TextField
        label="What’s wrong?"
        aria-label={`${partLabel}: what’s wrong?`}
        value={item.note}
        onChangeText={(note) =>
          form.changeDraft((draft) => updateItem(draft, item.id, () => ({ note })))
        }
        error={form.errors.get(item.id)}
        fill="background"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <PhotoStrip
        defectId={item.id}
        photoKeys={item.photoKeys}
        partLabel={partLabel}
        onRemove={(key) => form.changeDraft((draft) => removePhoto(draft, item.id, key))}
      >
        {item.photoKeys.length < MAX_PHOTOS_PER_DEFECT &&
          PHOTO_SOURCES.map(({ source, icon, label }) => (
            <Touchable
              key={source}
              aria-label={`${partLabel}: ${label}`}
              disabled={isAddingPhotos}
              onPress={() => picker.mutate(source)}
              style={[PHOTO_TILE_STYLE, styles.addTile, { borderColor: colors.border }]}
            >
              {picker.isPending && picker.variables === source ? (
                <ActivityIndicator aria-hidden color={colors.accent} />
              ) : (
                <Icon name={icon} size={28} color="accent" />
              )}
            </Touchable>
          ))}
        <AppText variant="caption" color="textMuted">
          {item.photoKeys.length} of {MAX_PHOTOS_PER_DEFECT} photos
        </AppText>
      </PhotoStrip>
      <ErrorBanner title="A photo wasn’t added" error={picker.error} />
      <CameraDeniedSheet isVisible={picker.data === 'cameraDenied'} onClose={picker.reset} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 10, paddingVertical: 6 },
  addTile: { borderWidth: 1, borderStyle: 'dashed' },
});
