import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Row, SpreadRow } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useActions, useAppState } from '@/contexts/StoreContext';
import { useSettings } from '@/hooks/useLogbook';

const TITLE = 'Restring notifications';

export function RemindersSection() {
  const { system } = useServices();
  const { updateSettings } = useActions();
  const { notificationsOn } = useSettings();
  const isBlocked = useAppState(
    ({ notificationPermission }) => notificationPermission === 'denied',
  );
  // The whole row is the switch, because a native one is smaller than a 44 pt target.
  const switchIndicator = (
    <View style={[styles.track, notificationsOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );

  return (
    <Section title="Reminders">
      <ListCard>
        <Touchable
          role="switch"
          label={TITLE}
          aria-checked={notificationsOn}
          onPress={() => updateSettings({ notificationsOn: !notificationsOn })}
        >
          <ListRow icon="notifications-outline" title={TITLE} accessory={switchIndicator} />
        </Touchable>
        {isBlocked && (
          <SpreadRow style={styles.blockedRow}>
            <Row style={styles.blockedMessage}>
              <Icon name="alert-circle" size={18} color={colors.warning} />
              <AppText variant="caption">Notifications blocked</AppText>
            </Row>
            <TextButton label="Open settings" onPress={system.openSettings} />
          </SpreadRow>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.neutralBar },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text },
  blockedMessage: { paddingVertical: 10 },
  blockedRow: { paddingVertical: 4 },
});
