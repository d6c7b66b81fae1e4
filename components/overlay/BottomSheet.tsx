import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from '../AppText';
import { FadeIn } from '../FadeIn';
import { IconButton } from '../IconButton';
import { Fill, Row } from '../Stack';
import { Backdrop } from './Backdrop';

interface Props {
  title: string;
  onCancel(): void;
  children: ReactNode;
}

export function BottomSheet({ title, onCancel, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.container}>
      <Backdrop onPress={onCancel} />
      <FadeIn style={[styles.sheet, { paddingBottom: insets.bottom + spacing.block }]}>
        <Row>
          <Fill>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
          </Fill>
          <IconButton icon="close" label="Cancel" color={colors.textSecondary} onPress={onCancel} />
        </Row>
        {children}
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    gap: 4,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.item,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.sheet,
  },
});
