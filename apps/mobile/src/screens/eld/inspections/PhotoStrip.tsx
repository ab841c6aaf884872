import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useDefectPhotos, type DefectPhoto } from '../../../hooks/eld/useInspections';
import { useSheetState } from '../../../hooks/useSheetState';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

export const PHOTO_TILE_STYLE = {
  width: 72,
  height: 72,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.field,
  overflow: 'hidden',
} as const;

type Props = Readonly<{
  defectId: string;
  photoKeys: readonly string[];
  partLabel: string;
  onRemove?: (photoKey: string) => void;
  /** Further tiles. */
  children?: ReactNode;
}>;

/** Thumbnails that open their photo at full width. */
export function PhotoStrip({
  defectId,
  photoKeys,
  partLabel,
  onRemove,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const photos = useDefectPhotos(defectId, photoKeys);
  const viewer = useSheetState<DefectPhoto>();
  const openedPhoto = viewer.content;

  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.key}
          aria-label={`${partLabel}: photo ${index + 1}`}
          onPress={() => viewer.open(photo)}
          style={[PHOTO_TILE_STYLE, { backgroundColor: colors.divider }]}
        >
          <PhotoImage photo={photo} contentFit="cover" />
        </Touchable>
      ))}
      {children}
      {openedPhoto && (
        <Sheet
          isVisible={viewer.isVisible}
          title={partLabel}
          message={
            openedPhoto.uri ? undefined : 'This photo shows once it’s uploaded and you have signal.'
          }
          onDismiss={viewer.close}
          footer={
            <ButtonRow>
              {onRemove && (
                <Button
                  label="Remove photo"
                  variant="tonalDanger"
                  onPress={() => {
                    viewer.close();
                    onRemove(openedPhoto.key);
                  }}
                />
              )}
              <Button label="Done" onPress={viewer.close} />
            </ButtonRow>
          }
        >
          <Card style={styles.viewer}>
            <PhotoImage photo={openedPhoto} contentFit="contain" />
          </Card>
        </Sheet>
      )}
    </View>
  );
}

type ImageProps = Readonly<{ photo: DefectPhoto; contentFit: 'cover' | 'contain' }>;

/** The icon stays visible while the image loads, and if it fails to. */
function PhotoImage({ photo: { key, uri }, contentFit }: ImageProps): ReactNode {
  return (
    <>
      <Icon name={uri ? 'image-outline' : 'image-off-outline'} color="textMuted" />
      {uri ? (
        <Image
          testID="defect-photo"
          accessibilityLabel=""
          source={{ uri, cacheKey: key }}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  viewer: { height: 360, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
