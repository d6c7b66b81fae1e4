import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { OverlayContext, type PresentOverlay } from '@/contexts/OverlayContext';

interface Overlay {
  content: ReactNode;
  dismiss(): void;
}

/**
 * Draws dialogs and sheets over one route. They are plain views, not native modals: iOS refuses to
 * present or dismiss a controller (a form, the camera, the share sheet) while a modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const dismissRef = useRef<() => void>(undefined);

  const presentOverlay = useCallback<PresentOverlay>(
    (renderOverlay) =>
      new Promise((resolve) => {
        dismissRef.current?.();
        const close: Parameters<typeof renderOverlay>[0] = (result) => {
          setOverlay(null);
          resolve(result);
        };
        dismissRef.current = () => close();
        Keyboard.dismiss();
        setOverlay({ content: renderOverlay(close), dismiss: dismissRef.current });
      }),
    [],
  );

  useEffect(() => {
    if (!overlay || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      overlay.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [overlay]);

  return (
    <OverlayContext value={presentOverlay}>
      <View style={styles.content} collapsable={false} aria-hidden={overlay !== null}>
        {children}
      </View>
      {overlay && (
        <View style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={overlay.dismiss}>
          {overlay.content}
        </View>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
