import type { Logger } from "pino"
import type { SendMail } from "../application/ports"
import { Refusal } from "../domain/refusal"

// Below the app's 15 s, so that the person reads the real reason.
const TIMEOUT_MS = 10_000

export const printMail: SendMail = async ({ to, subject, text }) => {
  process.stdout.write(`\n--- Mail to ${to}: ${subject}\n${text}---\n`)
}

export async function smtpMailer(
  url: string,
  from: string,
  log: Logger
): Promise<SendMail> {
  const { createTransport } = await import("nodemailer")
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return async ({ to, ...content }) => {
    try {
      await transport.sendMail({
        ...content,
        from,
        to: { name: "", address: to },
      })
    } catch (error) {
      // The error's message may quote the address.
      const { code, responseCode, command } = error as Record<string, unknown>
      log.error({ code, responseCode, command }, "mail could not be sent")
      throw new Refusal("mail_failed")
    }
  }
}
