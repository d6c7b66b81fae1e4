import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { BORDER_WIDTH, CONTROL_HEIGHT, radii } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { MAX_PHOTO_COUNT } from '@/domain/limits';

import { AppText } from '../AppText';
import { Field } from '../form/Field';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoGrid } from './PhotoGrid';
import { type PhotoPickerOptions, usePhotoPicker } from './usePhotoPicker';

const DENIED_MESSAGES = {
  camera:
    'Tautline is not allowed to use the camera. Allow it in your phone’s settings, or save without a photo.',
  gallery:
    'Tautline is not allowed to see your photos. Allow it in your phone’s settings, or save without a photo.',
};

export function PhotoField(props: PhotoPickerOptions) {
  const { photoUris, onChange } = props;
  const { system } = useServices();
  const { addPhotos, deniedSource, isPicking, hasFailed } = usePhotoPicker(props);
  const hasPhotos = photoUris.length > 0;

  const addButton = (
    <Touchable
      key="add"
      label="Add photo"
      onPress={addPhotos}
      disabled={isPicking}
      style={[styles.addButton, hasPhotos ? StyleSheet.absoluteFill : styles.wideAddButton]}
    >
      {isPicking ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon name="camera-outline" size={22} />
      )}
      <AppText variant="action" color={colors.primary} isCentered>
        Add photo
      </AppText>
    </Touchable>
  );
  const thumbnails = photoUris.map((photoUri, index) => (
    <View key={photoUri} style={StyleSheet.absoluteFill}>
      <Photo photoUri={photoUri} />
      <Touchable
        label={`Remove photo ${index + 1}`}
        disabled={isPicking}
        onPress={() => onChange(photoUris.filter((uri) => uri !== photoUri))}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color={colors.text} />
        </View>
      </Touchable>
    </View>
  ));

  return (
    <Field
      label={`Photos ${photoUris.length}/${MAX_PHOTO_COUNT}`}
      error={
        hasFailed
          ? 'That photo could not be added. Check that your phone has free space, then try again.'
          : undefined
      }
      needsAttention={deniedSource !== undefined}
    >
      {hasPhotos ? <PhotoGrid cells={[...thumbnails, addButton]} /> : addButton}
      {deniedSource && (
        <Notice
          icon="lock-closed-outline"
          message={DENIED_MESSAGES[deniedSource]}
          action={{ label: 'Open settings', onPress: system.openSettings }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  addButton: {
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.control,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.primaryOutline,
  },
  wideAddButton: { flexDirection: 'row', minHeight: CONTROL_HEIGHT },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  removeIcon: { padding: 5, borderRadius: radii.pill, backgroundColor: colors.backdrop },
});
