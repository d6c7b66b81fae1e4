import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { usePresentOverlay } from '@/contexts/OverlayContext';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { FadeIn } from '../FadeIn';
import { Column } from '../Stack';
import { Backdrop } from './Backdrop';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmDialog({
  question,
  onClose,
}: {
  question: Question;
  onClose(isConfirmed?: boolean): void;
}) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = question;
  return (
    <View style={styles.container}>
      <Backdrop onPress={onClose} />
      <FadeIn style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} bounces={false}>
          <AppText variant="heading" role="heading" aria-live="assertive">
            {title}
          </AppText>
          <AppText color={colors.textSecondary}>{message}</AppText>
          <Column style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onClose(true)}
            />
            <Button label={cancelLabel} variant="neutral" onPress={onClose} />
          </Column>
        </ScrollView>
      </FadeIn>
    </View>
  );
}

/** Returns a function that shows a dialog and resolves to whether the player confirmed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const presentOverlay = usePresentOverlay();
  return async (question) =>
    (await presentOverlay<boolean>((close) => (
      <ConfirmDialog question={question} onClose={close} />
    ))) ?? false;
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.screen },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radii.card,
    backgroundColor: colors.sheet,
  },
  content: { padding: 24, gap: 8 },
  buttons: { marginTop: spacing.block },
});
