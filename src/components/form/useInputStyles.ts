import { createThemedStyles } from '@/theme/createThemedStyles';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/tokens';
import { FONT_FAMILIES } from '@/theme/typography';

export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.pointRed, boxShadow: `0 0 0 1px ${colors.pointRed}` },
  readOnly: { borderColor: colors.border, backgroundColor: colors.surfaceVariant },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
  number: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, fontVariant: ['tabular-nums'] },
}));
