export const LIGHT = {
  ground: "#F6F8FB",
  surface: "#FFFFFF",
  text: "#101820",
  muted: "#525D69",
  divider: "#D8DEE5",
  outline: "#7C8793",
  neutralSoft: "#E7ECF1",
  accent: "#0A62C7",
  onAccent: "#FFFFFF",
  accentSoft: "#E0ECFB",
  amber: "#8A4A00",
  amberSoft: "#FCEBD0",
  amberBar: "#D98016",
  danger: "#B01E28",
  dangerSoft: "#FCE5E5",
  violet: "#6741B8",
  violetSoft: "#ECE6FA",
  green: "#1B6B3A",
  greenSoft: "#DDF1E2",
  teal: "#0B6670",
  tealSoft: "#D7F0F2",
  pink: "#A12A6E",
  pinkSoft: "#FAE3F0",
  scrim: "rgba(8, 14, 20, 0.5)",
}

export type Colors = typeof LIGHT

export const DARK: Colors = {
  ground: "#0B1015",
  surface: "#171E26",
  text: "#ECF0F4",
  muted: "#A0AAB5",
  divider: "#2C353F",
  outline: "#6D7884",
  neutralSoft: "#222B34",
  accent: "#7AB3FB",
  onAccent: "#06101C",
  accentSoft: "#142A45",
  amber: "#F2B35F",
  amberSoft: "#38280F",
  amberBar: "#F2B35F",
  danger: "#FF8F88",
  dangerSoft: "#3D1819",
  violet: "#BEA8F7",
  violetSoft: "#2A2148",
  green: "#7FD39B",
  greenSoft: "#14301E",
  teal: "#6FD0DA",
  tealSoft: "#0F2F34",
  pink: "#F49BCB",
  pinkSoft: "#3A1A2C",
  scrim: "rgba(0, 0, 0, 0.65)",
}

export type Tone =
  | "neutral"
  | "accent"
  | "amber"
  | "danger"
  | "violet"
  | "green"
  | "teal"
  | "pink"

export function toneColors(
  colors: Colors,
  tone: Tone
): { ink: string; fill: string } {
  return {
    ink: colors[tone === "neutral" ? "muted" : tone],
    fill: colors[`${tone}Soft`],
  }
}
