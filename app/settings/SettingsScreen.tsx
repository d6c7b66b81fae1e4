import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListButton } from '@/components/ListRow';
import { TabHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { Row } from '@/components/Stack';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { DataSection } from './components/DataSection';
import { DisplaySection } from './components/DisplaySection';
import { RemindersSection } from './components/RemindersSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen presentation="tab" header={<TabHeader title="Settings" />}>
      <DisplaySection />
      <RemindersSection />
      <DataSection />
      <ListCard>
        <ListButton
          icon="help-circle-outline"
          title="How Tautline works"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <Row gap={spacing.tight} style={styles.privacyLine}>
        <Icon name="lock-closed" size={13} color={colors.textMuted} />
        <AppText variant="small">Tautline never sends your data anywhere.</AppText>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyLine: { justifyContent: 'center' },
});
