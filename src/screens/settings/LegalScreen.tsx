import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routeParams';
import { LEGAL_DOCUMENTS, type LegalDocumentName } from '@/strings/legalDocuments';
import { SPACING } from '@/theme/tokens';

export const LEGAL_ICONS: Record<LegalDocumentName, IconName> = {
  notice: 'medkit-outline',
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
};

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { documentName } = route.params;
  const { title, summary, sections } = LEGAL_DOCUMENTS[documentName];
  return (
    <Screen title={title}>
      <Card>
        <View style={styles.summary}>
          <IconTile name={LEGAL_ICONS[documentName]} />
          <Text variant="bodyMedium" style={styles.summaryText}>
            {summary}
          </Text>
        </View>
      </Card>
      {sections.map(({ heading, text }) => (
        <Section key={heading} title={heading}>
          <Text color="secondaryText">{text}</Text>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.lg },
  summaryText: { flex: 1 },
});
