import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { PhotoVariant } from '@/services/photoFiles/PhotoFiles';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const PHOTO_ASPECT_RATIO = 3 / 4;

interface PhotoImageProps {
  fileName: string;
  variant: PhotoVariant;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ fileName, variant, contentFit = 'cover' }: PhotoImageProps) {
  const styles = useStyles();
  const uri = useServices().photoFiles.getUri(fileName, variant);
  // The URI and not a flag, because a list recycles this component for other photos.
  const [failedUri, setFailedUri] = useState<string>();

  if (failedUri === uri) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon name="image-outline" size={24} color="secondaryText" />
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
          Photo missing
        </Text>
      </View>
    );
  }
  return (
    <Image
      testID={`photo-${variant}`}
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={fileName}
      contentFit={contentFit}
      // A disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      // Zooming needs the full resolution.
      allowDownscaling={variant === 'thumbnail'}
      onError={() => setFailedUri(uri)}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    backgroundColor: colors.surfaceVariant,
  },
}));
