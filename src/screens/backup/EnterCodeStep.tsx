import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod/v3';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { FormTextField } from '@/components/form/FormFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useServices } from '@/hooks/useServices';
import {
  parseRecoveryCode,
  RECOVERY_CODE_LENGTH,
  type RecoveryCodeError,
  type RecoveryKey,
} from '@/importExport/backup/recoveryCode';
import type { TemporaryFile } from '@/services/fileExchange/FileExchange';
import type { Problem } from '@/strings/Problem';
import { SPACING } from '@/theme/tokens';

import { FileRow } from './FileRow';

const CODE_MESSAGES: Record<RecoveryCodeError, string> = {
  empty: 'Enter your recovery code.',
  length: `The code has ${RECOVERY_CODE_LENGTH} characters.`,
  character: 'The code has only digits and letters, and never a U.',
  checksum: 'One of the characters is wrong. Compare each group with your copy.',
};

const formSchema = z.object({
  code: z.string().transform((text, context) => {
    const result = parseRecoveryCode(text);
    if ('recoveryKey' in result) return result.recoveryKey;
    context.addIssue({ code: 'custom', message: CODE_MESSAGES[result.error] });
    return z.NEVER;
  }),
});

interface EnterCodeStepProps {
  file: TemporaryFile;
  initialCode?: string;
  problem?: Problem;
  onSubmit: (recoveryKey: RecoveryKey) => Promise<void>;
  onBack: () => void;
}

export function EnterCodeStep({
  file,
  initialCode = '',
  problem,
  onSubmit,
  onBack,
}: EnterCodeStepProps) {
  const { clipboard } = useServices();
  const { control, handleSubmit, setValue } = useForm({
    resolver: createSchemaResolver(formSchema),
    defaultValues: { code: initialCode },
  });
  const submitCode = handleSubmit(({ code }) => onSubmit(code));
  const pasteCode = useAction(async () => {
    const text = (await clipboard.getText()).trim();
    if (text) setValue('code', text, { shouldValidate: true });
  }, 'Couldn’t paste. Type the code instead.');

  return (
    <Screen
      title="Restore"
      onBack={onBack}
      footer={<Button label="Open backup" onPress={() => submitCode()} />}
    >
      {problem && <Banner tone="error" {...problem} />}
      <FileRow file={file} />
      <FormTextField
        control={control}
        name="code"
        label="Recovery code"
        hint="Capitals, spaces and dashes don’t matter."
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => submitCode()}
        inputStyle={styles.input}
      />
      <Button
        label="Paste code"
        icon="clipboard-outline"
        variant="text"
        onPress={pasteCode.run}
        style={styles.pasteButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 84, fontSize: 16, lineHeight: 26, letterSpacing: 0.5 },
  pasteButton: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
});
