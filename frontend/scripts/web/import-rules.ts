import { build, type Metafile } from "esbuild"
import { AS_ON_THE_WEB } from "./sources"

const ENTRY = "index.ts"

/** A list paints without these. */
const HEAVY =
  /^(zod|react-hook-form|@hookform\/|@react-navigation\/(native-stack|bottom-tabs)|react-native-(paper|reanimated|worklets|sortables|gesture-handler)|expo-(auth-session|image-picker|image-manipulator))/

/** Each module that `root` needs at once, with the imports that lead to it. */
function reach({ inputs }: Metafile, root: string): Map<string, string[]> {
  const chains = new Map([[root, [root]]])
  for (const [file, chain] of chains) {
    for (const { path: next, kind } of inputs[file]?.imports ?? []) {
      if (kind !== "dynamic-import" && !chains.has(next))
        chains.set(next, [...chain, next])
    }
  }
  return chains
}

/** The app's own modules as the web build sees them. Packages are leaves. */
async function readGraph(): Promise<Metafile> {
  const { metafile } = await build({
    ...AS_ON_THE_WEB,
    entryPoints: [ENTRY],
    metafile: true,
    treeShaking: false,
    loader: { ".png": "empty", ".ttf": "empty" },
    plugins: [
      {
        name: "packages",
        setup: ({ onResolve }) =>
          onResolve({ filter: /^[^.]/ }, ({ path: name }) =>
            /^@(wishlist)?\//.test(name) ? null : { external: true }
          ),
      },
    ],
  })
  // An import of types alone is listed too, as external and under its own spelling.
  for (const input of Object.values(metafile.inputs))
    input.imports = input.imports.filter(
      ({ external, path: name }) =>
        !external || !/^(\.|@(wishlist)?\/)/.test(name)
    )
  return metafile
}

/** What would make the first script of the web build larger than a list needs. */
export async function brokenImportRules(): Promise<string[]> {
  const graph = await readGraph()
  const first = reach(graph, ENTRY)
  const faults = [...first].flatMap(([file, chain]) =>
    (graph.inputs[file]?.imports ?? [])
      .filter(({ kind }) => kind !== "dynamic-import")
      .map(({ path: name }) => name)
      .filter((name) => HEAVY.test(name) || name === "../contract/src/index.ts")
      .filter(() => !chain.includes("../contract/src/index.ts"))
      .map((name) => `Loaded at start: ${[...chain, name].join(" > ")}`)
  )

  // Metro loads at start whatever two lazy parts share.
  const lazyRoots = Object.values(graph.inputs)
    .flatMap(({ imports }) => imports)
    .filter(({ kind }) => kind === "dynamic-import")
  const rootOf = new Map<string, string>()
  for (const root of new Set(lazyRoots.map(({ path: file }) => file))) {
    for (const file of reach(graph, root).keys()) {
      if (rootOf.has(file) && !first.has(file) && HEAVY.test(file))
        faults.push(`${file} is in both ${rootOf.get(file)} and ${root}`)
      rootOf.set(file, root)
    }
  }
  return faults
}

if (require.main === module)
  void brokenImportRules().then((faults) => {
    console.log(faults.join("\n") || "The first script holds nothing heavy.")
    process.exitCode = faults.length > 0 ? 1 : 0
  })
