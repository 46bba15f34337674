import { createContext, use } from "react"
import { LIGHT, type Colors } from "@/constants/colors"

export const ColorsContext = createContext(LIGHT)

export function useColors(): Colors {
  return use(ColorsContext)
}
