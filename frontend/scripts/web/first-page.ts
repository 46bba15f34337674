import fs from "node:fs/promises"
import path from "node:path"
import { INVITE_PAGES } from "@wishlist/contract"
import { build } from "esbuild"
import type * as FirstScreen from "./first-screen"
import { AS_ON_THE_WEB, OUTPUT } from "./sources"

const COLOR = /rgba?\([^)]*\)/g

const OWN_STYLES = `
#first-page{display:flex;height:100%}
.known #first-page,html:not(.known) #first-page+#root{display:none}
#first-page [aria-busy]{animation:waiting .6s infinite alternate}
@keyframes waiting{to{opacity:.4}}`

/** The address that the export gave a file, which has a hash in its name. */
function addressOf(files: string[], name: string): string {
  const { name: stem, ext } = path.parse(name)
  const pattern = new RegExp(`\\b${stem}[.-][0-9a-f]{32}\\${ext}$`)
  const file = files.find((candidate) => pattern.test(candidate))
  if (!file) throw new Error(`The export has no ${name}`)
  return `/${file.replaceAll(path.sep, "/")}`
}

async function loadFirstScreen(files: string[]): Promise<typeof FirstScreen> {
  const { outputFiles } = await build({
    ...AS_ON_THE_WEB,
    entryPoints: ["scripts/web/first-screen.tsx"],
    platform: "node",
    mainFields: ["module", "main"],
    alias: { "react-native": "react-native-web" },
    loader: { ".js": "jsx" },
    define: {
      __DEV__: "false",
      "process.env.NODE_ENV": '"production"',
      "process.env.EXPO_OS": '"web"',
    },
    plugins: [
      {
        name: "as-exported",
        setup({ onResolve, onLoad }) {
          onResolve({ filter: /vector-icons/ }, () => ({ external: true }))
          onLoad({ filter: /\.(png|ttf)$/ }, ({ path: file }) => ({
            contents: `module.exports = "${file.includes("react-native-paper") ? "" : addressOf(files, file)}"`,
          }))
        },
      },
    ],
  })
  const bundle = { exports: {} as typeof FirstScreen }
  new Function("module", "require", outputFiles[0]!.text)(bundle, require)
  return bundle.exports
}

async function inlineScript(files: string[]): Promise<string> {
  const { outputFiles } = await build({
    ...AS_ON_THE_WEB,
    entryPoints: ["scripts/web/before-the-app.ts"],
    minify: true,
    target: "es2020",
    define: { LATER_SCREENS_URL: `"${addressOf(files, "later-screens.js")}"` },
  })
  return `<script>${outputFiles[0]!.text.trim()}</script>`
}

/** The two themes differ only in their colours, so one markup serves both, with a variable for each pair. */
function inBothThemes({ light, dark }: Record<"light" | "dark", string>): {
  markup: string
  colors: string
} {
  const darkColors = dark.match(COLOR)!
  const pairs: string[] = []
  const markup = light.replace(COLOR, (color) => {
    const pair = `${color}|${darkColors.shift()}`
    if (!pairs.includes(pair)) pairs.push(pair)
    return `var(--c${pairs.indexOf(pair)})`
  })
  const [byDay, byNight] = [0, 1].map((side) =>
    pairs.map((pair, n) => `--c${n}:${pair.split("|")[side]}`).join(";")
  )
  return {
    markup,
    colors: `#first-page{${byDay}}@media(prefers-color-scheme:dark){#first-page{${byNight}}}`,
  }
}

/** Under this id, expo-font takes the fonts as declared. */
function fontFaces(fonts: Record<string, unknown>): string {
  const faces = Object.entries(fonts).map(
    ([name, url]) =>
      `@font-face{font-family:${name};src:url(${url});font-display:${name === "icons" ? "block" : "swap"}}`
  )
  return `<style id="expo-generated-fonts">${faces.join("")}</style>`
}

/** What a chat app shows for the link. */
function previewCard({ title, message }: Record<string, string>): string {
  const tags = {
    type: "website",
    site_name: "Gift Wishlist",
    title,
    description: message,
    image: "{{publicUrl}}/icons/full.png",
  }
  return Object.entries(tags)
    .map(([name, text]) => `<meta property="og:${name}" content="${text}">`)
    .join("")
}

/**
 * Renders the e-mail step into the exported page, so that it takes typing before any
 * script has arrived. An invite's pages have {{blanks}}, which the server fills in.
 */
export async function writeFirstPages(): Promise<void> {
  const files = await fs.readdir(OUTPUT, { recursive: true })
  const shell = await fs.readFile(path.join(OUTPUT, "index.html"), "utf8")
  const screen = await loadFirstScreen(files)
  const script = await inlineScript(files)

  async function write(
    file: string,
    invite?: FirstScreen.Invite
  ): Promise<void> {
    const { markup, colors } = inBothThemes(screen.render(invite))
    const isInvite = invite !== undefined
    const head = [
      isInvite ? '<meta name="robots" content="noindex">' : "",
      isInvite ? previewCard(screen.greeting(invite)) : "",
      fontFaces(screen.FONT_FILES),
      script,
      `<style>${OWN_STYLES}${colors}</style>`,
    ]
    // The styles leave with the markup, so that they cannot outrank the app's own.
    const body = `<div id="first-page"${isInvite ? ' data-invite="{{invite}}"' : ""}><style>${screen.styleSheet()}</style>${markup}</div>`
    await fs.writeFile(
      path.join(OUTPUT, file),
      shell
        .replace("</head>", (end) => head.join("") + end)
        .replace('<div id="root">', (root) => body + root)
    )
  }

  await write("index.html")
  await write(INVITE_PAGES.ended, null)
  await write(INVITE_PAGES.live, {
    ownerName: "{{ownerName}}",
    title: "{{title}}",
  })
}
