import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { fonts } from '@/constants/typography';
import { usePresentOverlay } from '@/contexts/OverlayContext';

import { Button } from '../Button';
import { BottomSheet } from '../overlay/BottomSheet';
import { Touchable } from '../Touchable';
import type { Option } from './options';

interface Choice<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
}

interface Props<Value extends string> extends Choice<Value> {
  onChange(value: Value): void;
  /** Renders the closed control. */
  renderValue(selectedLabel: string): ReactNode;
}

function renderItems(options: readonly Option<string>[]) {
  return options.map((option) => <Picker.Item key={option.value} {...option} />);
}

function WheelSheet<Value extends string>({
  label,
  options,
  value,
  onClose,
}: Choice<Value> & { onClose(value?: Value): void }) {
  const [wheelValue, setWheelValue] = useState(value);
  return (
    <BottomSheet title={label} onCancel={onClose}>
      <Picker
        accessibilityLabel={label}
        selectedValue={wheelValue}
        onValueChange={(next) => setWheelValue(next)}
        itemStyle={styles.wheelItem}
      >
        {renderItems(options)}
      </Picker>
      <Button label="Done" onPress={() => onClose(wheelValue)} />
    </BottomSheet>
  );
}

/** The platform's own option list: a wheel in a bottom sheet on iOS, a dialog on Android. */
export function Select<Value extends string>({ onChange, renderValue, ...choice }: Props<Value>) {
  const presentOverlay = usePresentOverlay();
  const { label, options, value } = choice;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  function reportChange(nextValue: Value | undefined) {
    if (nextValue !== undefined && nextValue !== value) onChange(nextValue);
  }

  if (Platform.OS === 'ios') {
    const openWheel = async () =>
      reportChange(
        await presentOverlay<Value>((close) => <WheelSheet {...choice} onClose={close} />),
      );
    return (
      <Touchable label={`${label}, ${selectedLabel}`} onPress={openWheel} style={styles.container}>
        {renderValue(selectedLabel)}
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      <View aria-hidden>{renderValue(selectedLabel)}</View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={reportChange}
        style={styles.touchLayer}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  wheelItem: { color: colors.text, fontFamily: fonts.medium, fontSize: 18 },
  // The native control takes the touches. At an opacity of exactly 0, TalkBack would skip it.
  touchLayer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.004,
    color: colors.text,
    backgroundColor: colors.sheet,
  },
});
