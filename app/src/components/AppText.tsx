import type { Language } from '@bidtayaar/core';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { fontFamily } from '../i18n/fonts';
import { useTexts } from '../i18n/texts';
import { colors, typeScale, type ColorName } from '../theme';

// Display text is large already. Scaled further, one word would outgrow the screen.
const MAX_DISPLAY_SCALE = 1.5;

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  /** For text in a script other than the one showing. */
  language?: Language;
}

const textStyles = new Map<string, TextStyle>();

/** Text is most of every screen, so each look is made once. */
function textStyle(size: keyof typeof typeScale, color: ColorName, family: string): TextStyle {
  const key = size + color + family;
  const style =
    textStyles.get(key) ??
    StyleSheet.create({
      text: {
        ...typeScale[size],
        color: colors[color],
        fontFamily: family,
        flexShrink: 1,
        minWidth: 0,
        maxWidth: '100%',
      },
    }).text;
  textStyles.set(key, style);
  return style;
}

export function AppText({ size = 'body', color = 'text', bold, language, style, ...rest }: Props): ReactNode {
  const showing = useTexts().language;
  const look = textStyle(size, color, fontFamily(language ?? showing, bold));
  return (
    <Text
      maxFontSizeMultiplier={size === 'display' ? MAX_DISPLAY_SCALE : undefined}
      {...rest}
      style={style ? [look, style] : look}
    />
  );
}

export function Heading({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" size="title" color="heading" bold>
      {children}
    </AppText>
  );
}

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <AppText size="small" color="muted">
      {children}
    </AppText>
  );
}
