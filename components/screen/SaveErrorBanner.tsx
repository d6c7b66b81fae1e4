import { StyleSheet } from 'react-native';

import { colors, createTint } from '@/constants/colors';
import { BORDER_WIDTH, radii, spacing } from '@/constants/layout';
import { useActions, useAppState } from '@/contexts/StoreContext';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill, Row } from '../Stack';
import { Touchable } from '../Touchable';

const MESSAGE = 'Could not save, try again';

export function SaveErrorBanner() {
  const hasSaveError = useAppState((state) => state.hasSaveError);
  const { savePendingChanges } = useActions();
  if (!hasSaveError) return null;

  return (
    <Touchable
      label={MESSAGE}
      aria-live="assertive"
      onPress={savePendingChanges}
      style={styles.banner}
    >
      <Row>
        <Icon name="alert-circle" color={colors.danger} />
        <Fill>
          <AppText variant="label">{MESSAGE}</AppText>
        </Fill>
        <Icon name="refresh" color={colors.text} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.item,
    paddingHorizontal: spacing.block,
    paddingVertical: spacing.item,
    borderRadius: radii.control,
    borderWidth: BORDER_WIDTH,
    borderColor: createTint(colors.danger, 0.5),
    backgroundColor: createTint(colors.danger, 0.16),
  },
});
