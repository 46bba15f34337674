import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper"
import { DARK, LIGHT, type Colors } from "./colors"
import { REGULAR } from "./fonts"

const fonts = configureFonts({ config: { ...REGULAR, letterSpacing: 0 } })

// Paper's Babel plugin cannot import its dark theme without all of its components.
function themeFrom(colors: Colors): MD3Theme {
  return {
    ...DefaultTheme,
    dark: colors === DARK,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.ground,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralSoft,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: colors.danger,
    },
  }
}

const THEMES = new Map([LIGHT, DARK].map((set) => [set, themeFrom(set)]))

/** For Paper's inputs. They get it themselves, so that a list paints without Paper. */
export function paperTheme(colors: Colors): MD3Theme {
  return THEMES.get(colors)!
}
