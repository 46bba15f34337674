import { ERRORS } from "@wishlist/contract"
import { createTransport } from "nodemailer"
import { parseConnectionUrl } from "nodemailer/lib/shared"
import SMTPConnection, {
  type SMTPConnectionOptions,
} from "nodemailer/lib/smtp-connection"
import { isAscii } from "../domain/email-address"
import { Refusal } from "../domain/refusal"
import type { Mailer } from "./mail"

export type SmtpSettings = { url: string; from: string }

// Below the app's 15 s, so that the person reads the real reason.
const TIMEOUT_MS = 10_000

/** Nodemailer would send such an address also to a server that may mangle it, so this asks first. */
function takesAnyScript(options: SMTPConnectionOptions): Promise<boolean> {
  const connection = new SMTPConnection(options)
  return new Promise((resolve, reject) => {
    connection.on("error", reject)
    connection.connect((error) => {
      if (error) return reject(error)
      resolve(/^250[ -]SMTPUTF8\b/im.test(`${connection.lastServerResponse}`))
      connection.quit()
    })
  })
}

export function smtpMailer({ url, from }: SmtpSettings): Mailer {
  const server = parseConnectionUrl(url)
  const options = {
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    ...server,
    // Otherwise whoever hides the offer of STARTTLS gets the password.
    ...(server.auth && { requireTLS: true }),
  }
  const direct = createTransport(options)
  // Notices go out in numbers, and must not make a sign-in code queue.
  const pooled = createTransport({ maxConnections: 2, ...options, pool: true })

  return {
    close: () => pooled.close(),
    async send({ to, unsubscribeUrl, ...content }) {
      if (!isAscii(to) && !(await takesAnyScript(options))) {
        const [, message] = ERRORS.address_unsupported
        throw new Refusal("address_unsupported", message, { email: message })
      }
      await (unsubscribeUrl ? pooled : direct).sendMail({
        ...content,
        from,
        to: { name: "", address: to },
        headers: { "Auto-Submitted": "auto-generated" },
        list: unsubscribeUrl
          ? { unsubscribe: unsubscribeUrl, unsubscribePost: true }
          : undefined,
      })
    },
  }
}
