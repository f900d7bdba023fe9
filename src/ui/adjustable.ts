import type { ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that let a screen reader read a view's value and step it up (1) or down (-1). */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
