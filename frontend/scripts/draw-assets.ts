import fs from "node:fs"
import path from "node:path"
import allGlyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json"
import sharp from "sharp"
// @ts-expect-error It ships no types.
import subsetFont from "subset-font"
import usedGlyphs from "../assets/icons.json"

// Draws the app's icon, and cuts the icon font down to the names in assets/icons.json.

const asset = (name: string): string => path.join(__dirname, "../assets", name)

// A parcel whose ribbon ends in a tick.
const PARCEL = `
  <rect x="24" y="49" width="52" height="32" rx="5" fill="#fff"/>
  <rect x="20" y="34" width="60" height="12" rx="4" fill="#fff"/>
  <path d="M50 32C46 19 33 17 33 25c0 6 9 7 17 7Zm0 0c4-13 17-15 17-7 0 6-9 7-17 7Z"
    fill="none" stroke="#F2B35F" stroke-width="4.5" stroke-linejoin="round"/>
  <path d="m40 65 7 7 13-14" fill="none" stroke="#0A62C7" stroke-width="5.5"
    stroke-linecap="round" stroke-linejoin="round"/>`

async function draw(
  name: string,
  size: number,
  shapes: string,
  margin = 0
): Promise<void> {
  const box = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${box}">${shapes}</svg>`
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(asset(name))
}

async function cutIconFont(): Promise<void> {
  const glyphs = Object.keys(usedGlyphs)
    .sort()
    .map((name): [string, number] => [
      name,
      allGlyphs[name as keyof typeof allGlyphs],
    ])
  const font = fs.readFileSync(
    require.resolve("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf")
  )
  const text = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint))
  fs.writeFileSync(
    asset("icons.ttf"),
    await subsetFont(font, text, { targetFormat: "truetype" })
  )
  fs.writeFileSync(
    asset("icons.json"),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`
  )
}

const SQUARE = `<rect width="100" height="100" fill="#0A62C7"/>${PARCEL}`
const ROUNDED = SQUARE.replace("fill", 'rx="23" fill')

void Promise.all([
  draw("icon.png", 1024, SQUARE),
  draw("logo.png", 384, ROUNDED),
  draw("adaptive-icon.png", 1024, PARCEL, 22),
  // For the web app's manifest. A home screen cuts its own shape out of the full one.
  draw("../public/icons/192.png", 192, ROUNDED),
  draw("../public/icons/512.png", 512, ROUNDED),
  draw("../public/icons/full.png", 512, SQUARE),
  cutIconFont(),
])
