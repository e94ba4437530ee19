import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is `text`. */
  onClear?: () => void;
}

/** A button that looks like an input and opens a picker. */
export function PickerField({
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const inputStyles = useInputStyles();
  const { label, error } = fieldProps;
  const isClearable = onClear !== undefined && text !== undefined;
  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.box, styles.box, Boolean(error) && inputStyles.invalid]}>
        <PressableScale
          feedback="card"
          aria-label={`${label}, ${text ?? placeholder}`}
          disabled={disabled}
          onPress={onPress}
          style={[styles.button, isClearable && styles.beforeClearButton]}
        >
          <Text color={text === undefined ? 'secondaryText' : 'text'} style={styles.text}>
            {text ?? placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={18} color="secondaryText" />}
        </PressableScale>
        {isClearable && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            variant="plain"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, gap: 0 },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  beforeClearButton: { paddingRight: 0 },
  text: { flex: 1 },
});
