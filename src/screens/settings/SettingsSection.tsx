import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../theme';

interface SettingsSectionProps {
  title?: string;
  /** Shown between the title and the card. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A card of rows. */
export function SettingsSection({ title, notice, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeader title={title} style={styles.header} />}
      {notice}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  header: { marginTop: spacing.sm },
  card: { paddingVertical: 7 },
});
