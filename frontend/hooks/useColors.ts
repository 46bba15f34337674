import { useTheme } from "react-native-paper"
import type { Colors } from "@/constants/colors"
import type { AppTheme } from "@/constants/theme"

export function useColors(): Colors {
  return useTheme<AppTheme>().tokens
}
