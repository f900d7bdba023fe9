import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, fontFamilies, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from './tokens';
import { useAnnouncement } from './useAnnouncement';

/** iOS derives the highlight from the cursor's color. Android paints `selectionColor` behind the text as it is. */
const SELECTION_COLOR = Platform.OS === 'android' ? colors.selection : colors.accent;

/** Android opens no keyboard for a field that is focused before its dialog's window is. */
const ANDROID_FOCUS_DELAY_MS = 250;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  unit?: string;
  hint?: string;
  error?: string | null;
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  unit,
  hint,
  error,
  background = 'control',
  autoFocus,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const isFocusDelayed = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!isFocusDelayed) return;
    const timer = setTimeout(() => input.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="footnote" color="secondaryText">
          {label}
        </Text>
      )}
      <View
        style={[styles.box, { backgroundColor: colors[background] }, Boolean(error) && styles.invalidBox]}
      >
        {icon && <Icon icon={icon} size={18} color="secondaryText" />}
        <TextInput
          ref={input}
          autoFocus={autoFocus && !isFocusDelayed}
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondaryText}
          selectionColor={SELECTION_COLOR}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          maxFontSizeMultiplier={1.6}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text variant="footnote" color="secondaryText">
            {unit}
          </Text>
        )}
      </View>
      {Boolean(error ?? hint) && (
        <Text
          variant="footnote"
          color={error ? 'danger' : 'secondaryText'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
