import fs from "node:fs"
import { generatedFiles } from "./generated-files"

for (const [path, text] of await generatedFiles()) fs.writeFileSync(path, text)
