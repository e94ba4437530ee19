import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  /** A card shrinks less than a button. */
  feedback?: 'button' | 'card';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every tappable element. It holds no animated value, so a list row mounts cheaply. */
export function PressableScale({
  feedback = 'button',
  role = 'button',
  style,
  ...props
}: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = isMotionReduced ? styles.dimmed : styles[feedback];
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  card: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  dimmed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
