import { type ReactNode, useMemo, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';

import { spacing } from '@/constants/layout';
import { ScrollContext, type ScrollControls } from '@/contexts/ScrollContext';

interface Props {
  /** Extra space after the content, so that it can scroll clear of a floating button. */
  bottomInset: number;
  children: ReactNode;
}

/** A ScrollView that keeps the focused field visible as the keyboard shrinks it. */
export function ScrollingContent({ bottomInset, children }: Props) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<HostInstance>(null);
  const focusedFieldRef = useRef<HostInstance | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isScrollPendingRef = useRef(false);

  const controls = useMemo<ScrollControls>(() => {
    function scrollToNode(node: HostInstance) {
      isScrollPendingRef.current = false;
      if (!contentRef.current) return;
      node.measureLayout(contentRef.current, (_left, top, _width, nodeHeight) => {
        const { offset, height } = viewportRef.current;
        const minOffset = top + nodeHeight + spacing.block - height;
        const maxOffset = Math.max(0, top - spacing.block);
        scrollViewRef.current?.scrollTo({ y: Math.min(Math.max(offset, minOffset), maxOffset) });
      });
    }

    return {
      setFocusedField(field) {
        focusedFieldRef.current = field;
      },
      scrollIntoView(node) {
        // Of the requests in one frame the first wins, which is the topmost field with an error.
        if (!node || isScrollPendingRef.current) return;
        isScrollPendingRef.current = true;
        requestAnimationFrame(() => scrollToNode(node));
      },
    };
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) controls.scrollIntoView(focusedFieldRef.current);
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
        <ScrollContext value={controls}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.block, paddingHorizontal: spacing.screen, paddingTop: 4 },
});
