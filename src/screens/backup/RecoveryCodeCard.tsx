import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/hooks/useServices';
import { formatRecoveryCode, type RecoveryKey } from '@/importExport/backup/recoveryCode';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

export function RecoveryCodeCard({ recoveryKey }: { recoveryKey: RecoveryKey }) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const showToast = useToast();
  const code = formatRecoveryCode(recoveryKey);
  const groups = code.split('-');
  // Screen readers would otherwise pronounce a group as a word or a number.
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');

  const copyCode = useAction(async () => {
    await clipboard.setText(code);
    showToast({ message: 'Recovery code copied' });
  }, 'Couldn’t copy the code. Write it down instead.');

  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={`Recovery code: ${spokenCode}`} style={styles.groups}>
        {groups.map((group, index) => (
          <View key={index} style={styles.group}>
            <Text variant="caption" tabular>
              {index + 1}
            </Text>
            <Text variant="button" tabular maxFontSizeMultiplier={1.4} style={styles.characters}>
              {group}
            </Text>
          </View>
        ))}
      </View>
      <Button label="Copy code" icon="copy-outline" variant="text" onPress={copyCode.run} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.accentContainer,
  },
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  group: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  characters: { flexGrow: 1, textAlign: 'center', fontSize: 19, lineHeight: 26, letterSpacing: 2 },
}));
