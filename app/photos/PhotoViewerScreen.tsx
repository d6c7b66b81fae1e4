import { useRef, useState } from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { IconButton } from '@/components/IconButton';
import { StackHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { SpreadRow } from '@/components/Stack';
import { colors } from '@/constants/colors';

import type { ScreenProps } from '../navigation/routes';
import { ZoomablePhoto } from './components/ZoomablePhoto';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { photoUris, initialIndex } = route.params;
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollViewInstance>(null);
  const [index, setIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  function showPhoto(nextIndex: number) {
    setIndex(nextIndex);
    setZoomedIndex(null);
    pagerRef.current?.scrollTo({ x: nextIndex * width, animated: false });
  }

  const pagingButtons = photoUris.length > 1 && (
    <SpreadRow>
      <IconButton
        icon="chevron-back"
        label="Previous photo"
        isFilled
        isDisabled={index <= 0}
        onPress={() => showPhoto(index - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next photo"
        isFilled
        isDisabled={index >= photoUris.length - 1}
        onPress={() => showPhoto(index + 1)}
      />
    </SpreadRow>
  );

  return (
    <Screen
      header={<StackHeader title={`Photo ${index + 1} of ${photoUris.length}`} isModal />}
      footer={pagingButtons}
      isScrollable={false}
    >
      <ScrollView
        ref={pagerRef}
        testID="photo-pager"
        horizontal
        pagingEnabled
        scrollEnabled={zoomedIndex === null}
        scrollEventThrottle={32}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => showPhoto(index)}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.pager}
      >
        {photoUris.map((photoUri, pageIndex) => (
          <View
            key={photoUri}
            style={[styles.page, { width }]}
            accessible
            role="img"
            aria-label={`Photo ${pageIndex + 1}`}
          >
            <ZoomablePhoto
              photoUri={photoUri}
              isZoomed={zoomedIndex === pageIndex}
              onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? pageIndex : null)}
            />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, backgroundColor: colors.photoBackground },
  page: { height: '100%', overflow: 'hidden' },
});
