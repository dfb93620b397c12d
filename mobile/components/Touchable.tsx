import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors } from '../theme';

interface Props extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({ role = 'button', onPress, style, children, ...props }: Props) {
  // In a browser, only a button reacts to the space key by itself.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    onPress();
  }
  return (
    <TouchableRipple
      {...props}
      {...{ onKeyDown: handleKeyDown }}
      role={role}
      onPress={() => onPress()}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      borderless
      style={style}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
