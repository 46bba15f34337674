import type { Provider, SocialCode, SocialStart } from "@wishlist/contract"
import type { Kysely } from "kysely"
import type { Routines } from "./routines"
import type { DB } from "./tables"

export type Tables = Kysely<DB>

/** Calls a function of backend/sql/ in a single round trip. */
export type Call = <Name extends keyof Routines>(
  name: Name,
  ...args: Parameters<Routines[Name]>
) => Promise<ReturnType<Routines[Name]>>

/** The holder of a token. Both ways in check it and apply the policies. */
export type Caller = {
  call: Call
  transaction<T>(work: (tables: Tables, me: string) => Promise<T>): Promise<T>
}

export type Database = {
  as(token: string): Caller
  /** With no caller, and so no right to any table. */
  call: Call
}

export type Mail = {
  to: string
  subject: string
  text: string
  /** On a mail that its reader did not ask for. A POST there stops such mail. */
  unsubscribeUrl?: string
}
export type SendMail = (mail: Mail) => Promise<void>

export type StoredImage = { image: Buffer; thumbnail: Buffer }
export type PrepareImage = (upload: Buffer) => Promise<StoredImage>

export type Identity = {
  issuer: string
  subject: string
  verifiedEmail: string | null
}

export type IdentityProvider = Provider & {
  authorization(nonceHash: string): Promise<Omit<SocialStart, "nonce">>
  exchangeCode(code: SocialCode): Promise<string>
  verify(idToken: string, nonceHash: string): Promise<Identity>
}

export type Services = {
  database: Database
  sendMail: SendMail
  prepareImage: PrepareImage
  providers: IdentityProvider[]
  publicUrl: string
  rateLimitScale: number
  signUp: "open" | "invite"
}
