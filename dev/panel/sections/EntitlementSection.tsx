import { Section } from '@/components/ui/Section';
import { BILLING_BEHAVIORS, STORE_ACCOUNTS } from '@dev/fakes/createFakeEntitlementService';

import { ChoiceControl, type SectionProps } from '../PanelControls';

export function EntitlementSection({ fakes: { entitlement, network } }: SectionProps) {
  return (
    <Section title="Store" footnote="The app reads the account when it next resumes.">
      <ChoiceControl
        label="Account"
        values={STORE_ACCOUNTS}
        getValue={entitlement.getAccount}
        setValue={entitlement.setAccount}
      />
      <ChoiceControl
        label="Requests"
        values={BILLING_BEHAVIORS}
        getValue={entitlement.getBehavior}
        setValue={entitlement.setBehavior}
      />
      <ChoiceControl
        label="Online"
        values={[true, false]}
        getValue={network.getOnline}
        setValue={network.setOnline}
      />
    </Section>
  );
}
