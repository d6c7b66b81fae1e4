import { type ReactNode, useCallback, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';

import { spacing } from '@/constants/layout';
import { ScrollContext } from '@/contexts/ScrollContext';
import { clampToRange } from '@/domain/numbers';

interface Props {
  /** Extra space after the content, so that it can scroll clear of a floating button. */
  bottomInset: number;
  children: ReactNode;
}

/** A ScrollView that reveals a field on request, and again when the keyboard shrinks the view. */
export function ScrollingContent({ bottomInset, children }: Props) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<HostInstance>(null);
  const revealedNodeRef = useRef<HostInstance | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isScrollPendingRef = useRef(false);

  const scrollIntoView = useCallback((node: HostInstance | null) => {
    // Of the requests in one frame the first wins, which is the topmost field with an error.
    if (!node || isScrollPendingRef.current) return;
    isScrollPendingRef.current = true;
    revealedNodeRef.current = node;

    requestAnimationFrame(() => {
      isScrollPendingRef.current = false;
      if (!contentRef.current) return;
      node.measureLayout(contentRef.current, (_left, top, _width, nodeHeight) => {
        const { offset, height } = viewportRef.current;
        const min = top + nodeHeight + spacing.screen - height;
        const max = Math.max(0, top - spacing.block);
        scrollViewRef.current?.scrollTo({ y: clampToRange(offset, { min, max }) });
      });
    });
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) scrollIntoView(revealedNodeRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: spacing.screen + bottomInset }]}
      >
        <ScrollContext value={scrollIntoView}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.block, paddingHorizontal: spacing.screen, paddingTop: 4 },
});
