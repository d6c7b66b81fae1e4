import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Fill } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useActions } from '@/contexts/StoreContext';
import { countRecordsForBackupHint } from '@/domain/backupHint';
import { formatCount } from '@/domain/text';
import { useLogbook } from '@/hooks/useLogbook';

export function BackupHint() {
  const navigation = useNavigation();
  const { dismissBackupHint } = useActions();
  const logbook = useLogbook();
  const recordCount = useMemo(() => countRecordsForBackupHint(logbook), [logbook]);
  if (recordCount === null) return null;

  return (
    <Card isHighlighted style={styles.hint}>
      <Fill>
        <AppText variant="caption" color={colors.text}>
          {`${formatCount(recordCount, 'record')} not backed up`}
        </AppText>
      </Fill>
      <TextButton label="Back up" onPress={() => navigation.navigate('Backup')} />
      <IconButton
        icon="close"
        label="Dismiss backup reminder"
        color={colors.textMuted}
        onPress={dismissBackupHint}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingVertical: 2,
    paddingRight: 2,
  },
});
