import { LegalLinks } from '@/components/LegalLinks';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { updateSettings } from '@/store/settings';
import { LEGAL_DOCUMENTS } from '@/strings/legalDocuments';

/** One per section of the notice, in order. */
const SECTION_ICONS: IconName[] = ['chatbubble-ellipses-outline', 'syringe', 'call-outline'];

export function NoticeStep({ onBack }: { onBack: () => void }) {
  const context = useAppContext();
  const { title, summary, sections } = LEGAL_DOCUMENTS.notice;
  const accept = useAction(() =>
    updateSettings(context, { disclaimerAcceptedAt: context.services.clock.getNow() }),
  );
  return (
    <Screen
      title="Before you start"
      onBack={onBack}
      footer={<Button label="I understand and accept" onPress={accept.run} />}
    >
      <HighlightCard>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Text color="secondaryText">{summary}</Text>
      </HighlightCard>
      <RowGroup>
        {sections.map(({ heading, text }, index) => (
          <ListRow key={heading} icon={SECTION_ICONS[index]} title={heading} caption={text} />
        ))}
      </RowGroup>
      <LegalLinks />
    </Screen>
  );
}
