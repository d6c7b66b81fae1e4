import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { useActions } from '@/contexts/StoreContext';
import type { Racket } from '@/domain/schemas';

import { AppText } from '../AppText';
import { createRacketOptions } from '../form/options';
import { Select } from '../form/Select';
import { Icon } from '../Icon';
import { Row } from '../Stack';

/** Changes the racket that Home and Statistics show. */
export function RacketDropdown({
  rackets,
  selectedRacket,
}: {
  rackets: readonly Racket[];
  selectedRacket: Racket;
}) {
  const { selectRacket } = useActions();
  return (
    <Select
      label="Racket"
      options={createRacketOptions(rackets)}
      value={selectedRacket.id}
      onChange={selectRacket}
      renderValue={(name) => (
        <Row gap={spacing.tight} style={styles.pill}>
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.block,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
});
