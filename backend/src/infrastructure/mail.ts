import type { Logger } from "pino"
import type { SendMail } from "../application/ports"
import { Refusal } from "../domain/refusal"
import type { SmtpSettings } from "./smtp-mail"

export type Mailer = { send: SendMail; close(): void }

const printMail: SendMail = async ({ to, subject, text }) => {
  process.stdout.write(`\n--- Mail to ${to}: ${subject}\n${text}---\n`)
}

/** Without a mail server, mail is printed. */
export async function openMailer(
  smtp: SmtpSettings | undefined,
  log: Logger
): Promise<Mailer> {
  if (!smtp) return { send: printMail, close() {} }
  const { send, close } = (await import("./smtp-mail")).smtpMailer(smtp)
  return {
    close,
    send: (mail) =>
      send(mail).catch((error: Record<string, unknown>) => {
        if (error instanceof Refusal) throw error
        // The error's message may quote the address.
        const { code, responseCode, command } = error
        log.error(
          { code, responseCode, command },
          "mail could not be sent; the check command says why"
        )
        throw new Refusal("mail_failed")
      }),
  }
}
