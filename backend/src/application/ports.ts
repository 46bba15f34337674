import type { Provider, SocialCode, SocialStart } from "@wishlist/contract"
import type { Kysely } from "kysely"
import type { DB } from "./tables"

export type Tables = Kysely<DB>

/** Calls one of the migrations' functions in a single round trip. */
export type Call = <T = void>(name: string, ...args: unknown[]) => Promise<T>

/** The holder of a token. Both ways in check it and apply the policies. */
export type Caller = {
  /** Tells this session from others. It is no token. */
  key: string
  call: Call
  transaction<T>(work: (tables: Tables, me: string) => Promise<T>): Promise<T>
}

export type Database = {
  as(token: string): Caller
  /** With no caller, and so no right to any table. */
  call: Call
}

export type Mail = { to: string; subject: string; text: string }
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
}
