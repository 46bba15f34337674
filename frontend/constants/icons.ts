import type glyphs from "@/assets/icons.json"

export type IconName = keyof typeof glyphs
