import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { ScrollToViewContext } from '../ui/Screen';
import { Text } from '../ui/Text';

/** react-hook-form calls `focus` on the first invalid field. */
interface FieldHandle {
  focus(): void;
}

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  /** Shown last, below the error or hint. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Its `focus` scrolls the field into view. */
  ref?: Ref<FieldHandle>;
}

interface FieldLayoutProps extends Omit<FieldProps, 'label'> {
  label?: string;
  onFocusRequest?: () => void;
  children: ReactNode;
}

/** Puts a label above any control and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  footer,
  style,
  ref,
  onFocusRequest,
  children,
}: FieldLayoutProps) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);

  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToView?.(viewRef.current);
      onFocusRequest?.();
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {label ? <Text variant="overline">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="onErrorContainer">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
