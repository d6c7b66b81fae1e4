import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Section } from '../Section';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoGrid } from './PhotoGrid';

/** Thumbnails that open the full-screen viewer. Renders nothing without photos. */
export function PhotoGallery({ photoUris }: { photoUris: string[] }) {
  const navigation = useNavigation();
  if (photoUris.length === 0) return null;

  return (
    <Section title="Photos">
      <PhotoGrid
        cells={photoUris.map((photoUri, index) => (
          <Touchable
            key={photoUri}
            label={`View photo ${index + 1}`}
            onPress={() => navigation.navigate('PhotoViewer', { photoUris, initialIndex: index })}
            style={StyleSheet.absoluteFill}
          >
            <Photo photoUri={photoUri} />
          </Touchable>
        ))}
      />
    </Section>
  );
}
