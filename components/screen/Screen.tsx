import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients } from '@/constants/colors';
import { BUTTON_HEIGHT, spacing } from '@/constants/layout';

import { SaveErrorBanner } from './SaveErrorBanner';
import { ScrollingContent } from './ScrollingContent';

interface Props {
  /** Decides which safe-area insets are the screen's own. */
  presentation?: 'tab' | 'stack' | 'modal';
  header?: ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Owns the background, safe areas, keyboard avoidance and scrolling of every screen. */
export function Screen({
  presentation = 'stack',
  header,
  footer,
  floatingAction,
  isScrollable = true,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [screenHeight, setScreenHeight] = useState(windowHeight);

  // An iOS modal is a sheet that starts below the status bar. KeyboardAvoidingView measures from
  // the top of that sheet, and the keyboard from the top of the window.
  const isSheet = presentation === 'modal' && Platform.OS === 'ios';
  const sheetOffset = isSheet ? windowHeight - screenHeight : 0;
  const safeAreaStyle = {
    paddingTop: isSheet ? 0 : insets.top,
    paddingBottom: presentation === 'tab' ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      testID="screen"
      style={[styles.fill, safeAreaStyle]}
      onLayout={
        isSheet ? ({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height) : undefined
      }
    >
      <LinearGradient colors={gradients.screen} style={StyleSheet.absoluteFill} />
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={presentation !== 'tab'}
        keyboardVerticalOffset={sheetOffset}
        style={styles.fill}
      >
        {header}
        <SaveErrorBanner />
        {isScrollable ? (
          <ScrollingContent bottomInset={floatingAction ? BUTTON_HEIGHT + spacing.block : 0}>
            {children}
          </ScrollingContent>
        ) : (
          children
        )}
        {footer && (
          <View style={styles.footer}>
            {isScrollable && (
              <LinearGradient colors={gradients.footerFade} style={styles.footerFade} />
            )}
            {footer}
          </View>
        )}
        {floatingAction && <View style={styles.floatingAction}>{floatingAction}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.item,
    paddingBottom: spacing.block,
  },
  footerFade: {
    position: 'absolute',
    top: -spacing.screen,
    left: 0,
    right: 0,
    height: spacing.screen,
    pointerEvents: 'none',
  },
  floatingAction: { position: 'absolute', right: spacing.screen, bottom: spacing.block },
});
