import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  photoUri: string;
  resizeMode?: 'cover' | 'contain';
  /** Omits the placeholder's text. */
  isSmall?: boolean;
}

/** Fills its parent with the photo, or with a placeholder when the file does not load. */
export function Photo({ photoUri, resizeMode = 'cover', isSmall }: Props) {
  const { photos } = useServices();
  const [failedUri, setFailedUri] = useState<string>();

  if (failedUri === photoUri) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon name="image-outline" size={24} color={colors.textMuted} />
        {!isSmall && (
          <AppText variant="chart" isCentered>
            Photo missing
          </AppText>
        )}
      </View>
    );
  }
  return (
    <Image
      testID="photo"
      source={{ uri: photos.getDisplayUri(photoUri) }}
      resizeMode={resizeMode}
      accessibilityIgnoresInvertColors
      onError={() => setFailedUri(photoUri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 4,
    backgroundColor: colors.tile,
  },
});
