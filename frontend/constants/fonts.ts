import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular"
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold"
import { Platform } from "react-native"

export const FONT_FILES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  icons: require("@/assets/icons.ttf"),
}

// Phones find other scripts, such as Arabic, in a system font by themselves.
const FALLBACK = Platform.OS === "web" ? ", system-ui, sans-serif" : ""

export const REGULAR = {
  fontFamily: `Figtree_400Regular${FALLBACK}`,
  fontWeight: "400",
} as const
export const SEMIBOLD = {
  fontFamily: `Figtree_600SemiBold${FALLBACK}`,
  fontWeight: "400",
} as const
