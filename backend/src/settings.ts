import path from "node:path"
import envPaths from "env-paths"
import { z } from "zod"
import { SetupError } from "./domain/setup-error"
import type { Storage } from "./infrastructure/database/open"
import type { ProviderSettings } from "./infrastructure/openid"
import type { SmtpSettings } from "./infrastructure/smtp-mail"

export type Settings = {
  port: number
  host: string
  publicUrl?: string
  storage: Storage
  smtp?: SmtpSettings
  signUp: "open" | "invite"
  providers: ProviderSettings[]
  trustProxy: string | false
  rateLimitScale: number
  metricsToken?: string
  logLevel: string
}

const providersSchema = z.array(
  z.strictObject({
    id: z.string().regex(/^[a-z0-9-]+$/),
    name: z.string().min(1),
    issuer: z.url({ protocol: /^https?$/ }),
    clientId: z.string().min(1),
    clientSecret: z.string().optional(),
    responseMode: z.enum(["query", "form_post"]).optional(),
  })
)

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

const proxySchema = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
])

/** Each description completes both "NAME must be ..." and its line in --help. */
const environmentSchema = z.object({
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(8080)
    .describe("the port to listen on, from 0 to 65535 (default 8080)"),
  HOST: z
    .string()
    .default("127.0.0.1")
    .describe("the address to listen on (default 127.0.0.1)"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url))
    .refine((url) => url.href === `${url.origin}/`)
    .optional()
    .describe("the http(s) address that people open, with no path"),
  DATA_DIR: z
    .string()
    .default(envPaths("group-gift-wishlist", { suffix: "" }).data)
    .describe(
      "the embedded database's folder (default: a per-user data folder)"
    ),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional()
    .describe("a postgres:// address, to use instead of the embedded database"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .optional()
    .describe(
      "an smtp:// or smtps:// address (without it, mail is printed here)"
    ),
  MAIL_FROM: z
    .string()
    .includes("@")
    .optional()
    .describe("the sender's e-mail address, needed with SMTP_URL"),
  SIGN_UP: z
    .enum(["open", "invite"])
    .default("open")
    .describe(
      "open (the default), or invite: all but the first account need one"
    ),
  OIDC_PROVIDERS: z
    .string()
    .transform(parseJson)
    .pipe(providersSchema)
    .default([])
    .describe(
      "a JSON array of { id, name, issuer, clientId, clientSecret?, responseMode? }"
    ),
  TRUST_PROXY: z
    .string()
    .refine((list) =>
      list
        .split(",")
        .every((proxy) => proxySchema.safeParse(proxy.trim()).success)
    )
    .optional()
    .describe(
      'your reverse proxy\'s addresses or ranges, comma-separated (default "loopback" with PUBLIC_URL)'
    ),
  RATE_LIMIT_SCALE: z.coerce
    .number()
    .positive()
    .default(1)
    .describe("a number above 0 that multiplies every rate limit (default 1)"),
  METRICS_TOKEN: z
    .string()
    .min(16)
    .optional()
    .describe(
      "a bearer token of 16 or more characters, which turns /metrics on"
    ),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    // On a terminal, request logs would bury the printed sign-in codes.
    .default(process.stdout.isTTY ? "warn" : "info")
    .describe(
      "debug, info, warn, error or silent (default info; warn on a terminal)"
    ),
})

type Name = keyof typeof environmentSchema.shape

export function describeSettings(): [name: string, description: string][] {
  return Object.entries(environmentSchema.shape).map(([name, schema]) => [
    name,
    schema.description!,
  ])
}

function badSetting(name: Name): SetupError {
  return new SetupError(
    `${name} must be ${environmentSchema.shape[name].description}.`
  )
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ])
  const { data: env, error } = environmentSchema.safeParse(
    Object.fromEntries(given)
  )
  if (error) throw badSetting(error.issues[0]!.path[0] as Name)
  if (env.SMTP_URL && !env.MAIL_FROM) throw badSetting("MAIL_FROM")

  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL?.origin,
    storage: env.DATABASE_URL
      ? { kind: "postgres", url: env.DATABASE_URL }
      : { kind: "folder", path: path.resolve(env.DATA_DIR) },
    smtp: env.SMTP_URL
      ? { url: env.SMTP_URL, from: env.MAIL_FROM! }
      : undefined,
    signUp: env.SIGN_UP,
    providers: env.OIDC_PROVIDERS,
    // A public address means a proxy, usually on this machine. Untrusted, it would make all visitors one client.
    trustProxy: env.TRUST_PROXY ?? (env.PUBLIC_URL ? "loopback" : false),
    rateLimitScale: env.RATE_LIMIT_SCALE,
    metricsToken: env.METRICS_TOKEN,
    logLevel: env.LOG_LEVEL,
  }
}
