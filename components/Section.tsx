import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';

import { AppText } from './AppText';
import { Column, Fill, Row } from './Stack';
import { type TextAction, TextButton } from './TextButton';

interface Props {
  title: string;
  action?: TextAction;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props) {
  return (
    // The action's 44 pt target supplies the space around the title.
    <Column gap={action ? 0 : undefined} style={action ? styles.withAction : styles.withoutAction}>
      <Row gap={8}>
        <View style={styles.rule} />
        <Fill>
          <AppText variant="overline" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        </Fill>
        {action && <TextButton {...action} />}
      </Row>
      {children && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  rule: { width: 3, height: 14, backgroundColor: colors.primary },
  withAction: { marginTop: -10 },
  withoutAction: { marginTop: 4 },
});
