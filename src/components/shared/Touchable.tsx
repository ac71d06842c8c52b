import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '../../services/ServicesProvider';
import { springConfig } from '../../theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  /** Large surfaces look steadier with a value close to 1. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. Reanimated skips the spring when the system asks for reduced motion. */
export function Touchable({
  onPress,
  pressedScale = 0.96,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.value * 0.12,
    transform: [{ scale: 1 - pressProgress.value * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      style={[style, pressedStyle]}
      onPressIn={() => pressProgress.set(withSpring(1, springConfig))}
      onPressOut={() => pressProgress.set(withSpring(0, springConfig))}
      onPress={() => {
        haptics.triggerLightImpact();
        onPress();
      }}
    />
  );
}
