import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/Card';
import { createRacketOptions, type Option, UNIT_OPTIONS } from '@/components/form/options';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Select } from '@/components/form/Select';
import { Chevron, ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useActions } from '@/contexts/StoreContext';
import type { SortOrder } from '@/domain/schemas';
import { useSettings, useSortedRackets } from '@/hooks/useLogbook';

const SORT_OPTIONS: Option<SortOrder>[] = [
  { value: 'name', label: 'Name' },
  { value: 'recentlyUsed', label: 'Recently used' },
  { value: 'mostWorn', label: 'Most worn' },
];

/** Also makes a single racket selectable, since a picker with one option never emits a change. */
const NO_DEFAULT_OPTION = { value: 'none', label: 'None' };

export function DisplaySection() {
  const { updateSettings } = useActions();
  const settings = useSettings();
  const { activeRackets } = useSortedRackets();
  const unitControl = (
    <View style={styles.unitControl}>
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={settings.unit}
        onChange={(unit) => updateSettings({ unit })}
      />
    </View>
  );

  return (
    <Section title="Display">
      <ListCard>
        <ListRow icon="speedometer-outline" title="Unit" accessory={unitControl} />
        <Select
          label="Sort order"
          options={SORT_OPTIONS}
          value={settings.sortOrder}
          onChange={(sortOrder) => updateSettings({ sortOrder })}
          renderValue={(value) => (
            <ListRow
              icon="swap-vertical-outline"
              title="Sort order"
              value={value}
              accessory={<Chevron />}
            />
          )}
        />
        <Select
          label="Default racket"
          options={[NO_DEFAULT_OPTION, ...createRacketOptions(activeRackets)]}
          value={settings.defaultRacketId ?? NO_DEFAULT_OPTION.value}
          onChange={(value) =>
            updateSettings({ defaultRacketId: value === NO_DEFAULT_OPTION.value ? null : value })
          }
          renderValue={(value) => (
            <ListRow
              icon="star-outline"
              title="Default racket"
              value={value}
              accessory={<Chevron />}
            />
          )}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: 128, paddingVertical: 7 },
});
