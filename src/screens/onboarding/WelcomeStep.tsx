import { useNavigation } from '@react-navigation/native';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/ui/Button';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useTabBarInset';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

/** Below this window height, the mark and the title shrink so that both buttons stay in view. */
const MIN_REGULAR_HEIGHT = 740;

export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <ScreenBackground>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.introduction}>
          <BrandMark height={isCompact ? 64 : 148} />
          <Text variant="overline" style={!isCompact && styles.overline}>
            Meet Stipple
          </Text>
          <Text role="heading" variant={isCompact ? 'screenTitle' : 'display'}>
            {'Every dose,\nevery site,\nremembered.'}
          </Text>
          {!isCompact && <View style={styles.rule} />}
          <Text color="secondaryText">
            One private log for injectables, skincare routines, vials and progress photos.
          </Text>
        </View>
        <View style={styles.actions}>
          <Button label="Get started" onPress={onContinue} />
          <Button
            variant="text"
            label="Restore a backup"
            onPress={() => navigation.navigate('Restore')}
          />
          <Text variant="caption" align="center">
            No account · Records stay on this phone
          </Text>
        </View>
      </ScrollView>
    </ScreenBackground>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: SPACING.xxl },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  overline: { marginTop: SPACING.lg },
  rule: { width: 56, height: 2, marginVertical: SPACING.xs, backgroundColor: colors.text },
  actions: { gap: SPACING.xs },
}));
