import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useIsTextLarge } from './useTextSize';

/** A longer title, like large text, moves the value below it so that no word breaks. */
const MAX_INLINE_TITLE_LENGTH = 32;

interface ListRowProps extends AccessibilityProps {
  title: string;
  caption?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value?: string;
  /** Static content before `value`, such as a `StatusChip`. */
  trailing?: ReactNode;
  /** Shows the row's own state at its end, such as a checkmark. */
  indicator?: ReactNode;
  /** A control beside the row's own press target, such as a `Checkbox`. */
  action?: ReactNode;
  /** Defaults to true for a pressable row with nothing else at its end. */
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Removes the horizontal padding, for a row inside a sheet or a padded card. */
  flush?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  caption,
  icon,
  leading,
  value,
  trailing,
  indicator,
  action,
  onPress,
  chevron = Boolean(onPress) && !value && !trailing && !indicator && !action,
  destructive,
  disabled,
  flush,
  ...accessibilityProps
}: ListRowProps) {
  const style = [styles.row, flush && styles.flush, Boolean(action) && styles.beforeAction];
  // With large text the icon is hidden and the value moves below the title.
  const isTextLarge = useIsTextLarge();
  const isStacked = isTextLarge || title.length > MAX_INLINE_TITLE_LENGTH;
  const isCaptionInName = accessibilityProps['aria-label']?.includes(caption ?? '') ?? true;
  const details = (
    <>
      {trailing}
      {value ? (
        <Text
          variant="rowTitle"
          align={isStacked ? 'left' : 'right'}
          tabular
          style={!isStacked && styles.value}
        >
          {value}
        </Text>
      ) : null}
    </>
  );
  const content = (
    <>
      {!isTextLarge &&
        (leading ?? (icon && <IconTile name={icon} tone={destructive ? 'error' : 'accent'} />))}
      <View style={styles.labels}>
        <Text variant="rowTitle" color={destructive ? 'onErrorContainer' : 'text'}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {isStacked && <View style={styles.stackedDetails}>{details}</View>}
      </View>
      {!isStacked && details}
      {indicator}
      {chevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );
  const row = onPress ? (
    <PressableScale
      feedback="card"
      disabled={disabled}
      accessibilityHint={isCaptionInName ? undefined : caption}
      onPress={() => onPress()}
      style={style}
      {...accessibilityProps}
    >
      {content}
    </PressableScale>
  ) : (
    <View style={style} {...accessibilityProps}>
      {content}
    </View>
  );
  if (!action) return row;
  return (
    <View style={[styles.withAction, flush && styles.flushAction]}>
      {row}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  flush: { paddingHorizontal: 0 },
  beforeAction: { flex: 1, paddingRight: SPACING.xs },
  withAction: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  flushAction: { paddingRight: 0 },
  labels: { flex: 1, gap: 1 },
  stackedDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 2,
  },
  value: { maxWidth: '55%' },
});
