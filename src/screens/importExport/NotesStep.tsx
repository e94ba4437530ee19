import { StyleSheet } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/hooks/useServices';
import type { Problem } from '@/strings/Problem';
import { SPACING } from '@/theme/tokens';

import { useStepBack } from './useStepBack';

interface NotesStepProps {
  text: string;
  problem?: Problem;
  onChangeText: (text: string) => void;
  onContinue: () => unknown;
  onBack: () => void;
}

export function NotesStep({ text, problem, onChangeText, onContinue, onBack }: NotesStepProps) {
  const { clipboard } = useServices();
  const showToast = useToast();
  const paste = useAction(async () => {
    const pastedText = await clipboard.getText();
    if (pastedText === '') showToast({ message: 'Nothing to paste. Copy your notes first.' });
    else onChangeText(text === '' ? pastedText : `${text}\n${pastedText}`);
  }, 'Couldn’t paste. Press and hold in the box instead.');
  useStepBack(onBack);

  return (
    <Screen
      title="Paste notes"
      onBack={onBack}
      footer={<Button label="Continue" disabled={text.trim() === ''} onPress={onContinue} />}
    >
      {problem && <Banner tone="error" {...problem} />}
      <TextField
        label="Notes"
        hint="One treatment a line: the date, what it was, then any dose and site. A date on its own covers the lines below it."
        placeholder={'3 Oct 2026 microneedling forehead\n17 Oct 2026 red light 10 min'}
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
        inputStyle={styles.input}
      />
      <Button
        label="Paste from clipboard"
        icon="clipboard-outline"
        variant="text"
        onPress={paste.run}
        style={styles.pasteButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 220 },
  pasteButton: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
});
