import { Kysely, PostgresDialect } from "kysely"
import * as codegen from "kysely-codegen"
import type pg from "pg"

type Routine = {
  name: string
  args: { name: string; type: string; isOptional: boolean }[]
  returns: string
}

const SCALARS: Record<string, string> = {
  boolean: "boolean",
  bigint: "string",
  bytea: "Buffer",
  integer: "number",
  json: "unknown",
  numeric: "number",
  void: "void",
}

// Functions that return rows, or that no request may call, serve other SQL.
const CALLABLE = `
  select proname as name, format_type(prorettype, null) as returns, array(
    select json_build_object(
      'name', proargnames[n], 'type', format_type(type, null), 'isOptional', n > pronargs - pronargdefaults
    ) from unnest(proargtypes) with ordinality as arg (type, n)
  ) as args
  from pg_proc p
  where pronamespace = 'rules'::regnamespace and not proretset and (
    has_function_privilege('wishlist_session', oid, 'execute')
    or has_function_privilege('wishlist_caller', oid, 'execute')
  ) order by proname`

const ENUMS = `
  select enumtypid::regtype::text as name, string_agg(to_json(enumlabel)::text, ' | ' order by enumsortorder) as labels
  from pg_enum group by enumtypid`

function camelCase(name: string): string {
  return name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase())
}

/** The signatures of the SQL functions that a use case may call. */
export async function routineTypes(pool: pg.Pool): Promise<string> {
  const { rows: enums } = await pool.query<{ name: string; labels: string }>(
    ENUMS
  )
  function typeOf(type: string): string {
    if (type.endsWith("[]")) return `(${typeOf(type.slice(0, -2))})[]`
    const labels = enums.find(({ name }) => name === type)?.labels
    return labels ?? SCALARS[type] ?? "string"
  }
  function signature({ name, args, returns }: Routine): string {
    const parameters = args.map(
      (arg) =>
        `${camelCase(arg.name)}${arg.isOptional ? "?" : ""}: Maybe<${typeOf(arg.type)}>`
    )
    const result = returns === "json" ? `JsonOf<"${name}">` : typeOf(returns)
    return `${name}(${parameters.join()}): ${result}`
  }
  const { rows } = await pool.query<Routine>(CALLABLE)
  return `// Written by \`npm run generate\`, from the functions in backend/sql/.

    import type { JsonOf } from "./json-results"

    type Maybe<T> = T | null | undefined

    export type Routines = {
      ${rows.map(signature).join("\n")}
    }`
}

export function tableTypes(pool: pg.Pool): Promise<string> {
  return codegen.generate({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    dialect: new codegen.PostgresDialect(),
    camelCase: true,
    defaultSchemas: ["public", "rules"],
    excludePattern: "schemaversion",
    outFile: null,
    typeMapping: {
      date: "string",
      int8: "string",
      numeric: "string",
      timestamptz: "string",
    },
  })
}
