import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Fill, Row, useIsCompact } from '../Stack';

interface HeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, logo, children }: HeaderProps & { logo?: ReactNode }) {
  const isCompact = useIsCompact();
  return (
    <Row style={styles.tabHeader}>
      {!(isCompact && children) && logo}
      <AppText
        variant={logo || isCompact ? 'subtitle' : 'title'}
        role="heading"
        maxFontSizeMultiplier={1.15}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      <View style={styles.tabControls}>{children}</View>
    </Row>
  );
}

export function StackHeader({ title, isModal, children }: HeaderProps & { isModal?: boolean }) {
  const navigation = useNavigation();
  return (
    <Row gap={2} style={styles.stackHeader}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        color={colors.text}
        onPress={navigation.goBack}
      />
      <Fill>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {title}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 68,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.block,
    paddingBottom: spacing.item,
  },
  tabTitle: { flexShrink: 0 },
  tabControls: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  stackHeader: { paddingHorizontal: spacing.item, paddingTop: 12, paddingBottom: spacing.tight },
});
