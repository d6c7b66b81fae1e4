import { StyleSheet, View } from 'react-native';

import { colors, createTint } from '@/constants/colors';
import { preventUnitWrap } from '@/domain/units';

import { AppText } from './AppText';
import { ListCard } from './Card';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Stack';
import { type TextAction, TextButton } from './TextButton';

interface Props {
  message: string;
  icon?: IconName;
  isError?: boolean;
  action?: TextAction;
}

/** One of several notices in a highlighted `ListCard`. */
export function NoticeRow({ message, icon = 'bulb-outline', isError, action }: Props) {
  return (
    <Row style={[styles.row, action && styles.withAction]}>
      <Icon
        name={isError ? 'alert-circle-outline' : icon}
        size={22}
        color={isError ? colors.danger : colors.primary}
      />
      <Fill>
        <AppText role={isError ? 'alert' : undefined} style={styles.message}>
          {preventUnitWrap(message)}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </Fill>
    </Row>
  );
}

/** A one-sentence insight, hint or error, with an optional way to act on it. */
export function Notice(props: Props) {
  return (
    <ListCard isHighlighted style={props.isError && styles.error}>
      <NoticeRow {...props} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  error: {
    backgroundColor: createTint(colors.danger),
    borderColor: createTint(colors.danger, 0.35),
  },
  withAction: { alignItems: 'flex-start', paddingBottom: 0 },
  message: { fontSize: 14, lineHeight: 21 },
  action: { alignItems: 'flex-start', marginTop: -4 },
});
