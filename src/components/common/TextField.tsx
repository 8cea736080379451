import type { ReactElement } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { FONTS, MAX_FONT_SCALE, RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from './AppText';

/** `maxLength` is omitted because it truncates pasted text silently; validate and set `error`. */
interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  error?: string | null;
  hint?: string;
  /** A unit shown after the text. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const message = error ?? hint;
  return (
    <View style={[styles.container, style]}>
      <AppText variant="captionBold" color="textSecondary">
        {label}
      </AppText>
      <View>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            suffix !== undefined && styles.beforeSuffix,
            Boolean(error) && styles.invalid,
          ]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <View style={styles.suffix}>
            <AppText color="textSecondary">{suffix}</AppText>
          </View>
        )}
      </View>
      {message !== undefined && (
        <AppText
          variant={error ? 'captionBold' : 'caption'}
          color={error ? 'dangerText' : 'textSecondary'}
          aria-live="polite"
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  container: { gap: 6 },
  input: {
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderRadius: RADII.field,
    borderWidth,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
  beforeSuffix: { paddingRight: 44 },
  invalid: { borderWidth: 2, borderColor: colors.dangerText },
  suffix: {
    position: 'absolute',
    top: 0,
    right: SPACING.md,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
