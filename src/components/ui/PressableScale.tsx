import { useState, type Ref } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_BUTTON_SCALE = 0.96;
const RELEASE_SPRING = {
  toValue: 1,
  damping: 24,
  stiffness: 180,
  useNativeDriver: true,
};

interface BasePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

interface PressableScaleProps extends BasePressableProps {
  /** A button springs back. `card` holds no animated value, so rows and tabs render cheaply. */
  feedback?: 'button' | 'card';
}

/** The base of every tappable element. */
export function PressableScale({
  feedback = 'button',
  role = 'button',
  style,
  ...props
}: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const baseStyle = [style, props.disabled && styles.disabled];
  if (feedback === 'button' && !isMotionReduced) {
    return <SpringPressable role={role} style={baseStyle} {...props} />;
  }
  const pressedStyle = isMotionReduced ? styles.dimmed : styles.pressedCard;
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [pressed && pressedStyle, baseStyle]}
      {...props}
    />
  );
}

/** Shrinks at once, so that feedback never waits for an animation. */
function SpringPressable({ style, ...props }: BasePressableProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      onPressIn={() => {
        setIsPressed(true);
        scale.setValue(PRESSED_BUTTON_SCALE);
      }}
      onPressOut={() => {
        setIsPressed(false);
        Animated.spring(scale, RELEASE_SPRING).start();
      }}
      style={[isPressed && styles.pressedButton, { transform: [{ scale }] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressedButton: { opacity: 0.8 },
  pressedCard: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  dimmed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
