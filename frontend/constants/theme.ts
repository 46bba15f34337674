import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper"
import { DARK, LIGHT, type Colors } from "./colors"
import { REGULAR } from "./fonts"

export type AppTheme = MD3Theme & { tokens: Colors }

const fonts = configureFonts({ config: { ...REGULAR, letterSpacing: 0 } })

// Paper's Babel plugin cannot import its dark theme without all of its components.
function themeFrom(tokens: Colors, dark: boolean): AppTheme {
  const { surface } = tokens
  return {
    ...DefaultTheme,
    dark,
    fonts,
    tokens,
    colors: {
      ...DefaultTheme.colors,
      primary: tokens.accent,
      onPrimary: tokens.onAccent,
      primaryContainer: tokens.accentSoft,
      onPrimaryContainer: tokens.accent,
      secondary: tokens.accent,
      secondaryContainer: tokens.accentSoft,
      onSecondaryContainer: tokens.accent,
      background: tokens.ground,
      onBackground: tokens.text,
      surface,
      onSurface: tokens.text,
      surfaceVariant: tokens.neutralSoft,
      onSurfaceVariant: tokens.muted,
      outline: tokens.outline,
      outlineVariant: tokens.divider,
      error: tokens.danger,
      backdrop: tokens.scrim,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  }
}

export const LIGHT_THEME = themeFrom(LIGHT, false)
export const DARK_THEME = themeFrom(DARK, true)
