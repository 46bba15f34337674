import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

/** A real SMTP server on loopback. `env` points the product at it, and `options` are smtp-server's. */
export async function startMailServer(options = {}) {
  const mails = []
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const { subject, text, from, headerLines } = await simpleParser(stream)
      mails.push({
        to: envelope.rcptTo[0].address,
        from: from.value[0].address,
        isUtf8: envelope.smtpUtf8,
        subject,
        text,
        headers: Object.fromEntries(
          headerLines.map(({ key, line }) => [
            key,
            line.slice(key.length + 1).trim(),
          ])
        ),
      })
      done()
    },
    ...options,
  })
  // A client that hangs up is no fault of the test's.
  smtp.on("error", () => {})
  await once(smtp.listen(0, "127.0.0.1"), "listening")
  const address = `127.0.0.1:${(smtp.server.address() as AddressInfo).port}`
  return {
    mails,
    address,
    env: {
      SMTP_URL: `smtp://${address}`,
      MAIL_FROM: "Gifts <gifts@example.org>",
    },
    codeFor: (email) =>
      /\d{6}/.exec(mails.findLast(({ to }) => to === email).text)[0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  }
}

/** The body for POST /auth/email/link. */
export function linkIn({ text }) {
  const { hash } = new URL(/^http\S+/m.exec(text)[0])
  return Object.fromEntries(new URLSearchParams(hash.slice(1)))
}

/**
 * Lets time pass for the mail of these people, or of everyone, and runs one round.
 * Returns how many mails went out.
 */
export async function mailRoundAfter(server, interval, people = undefined) {
  const values = [interval, people?.map(({ id }) => id)]
  const theirs = "where coalesce(profile_id = any ($2), true)"
  await server.sql(
    `with aged as (update notifications set created_at = created_at - $1::interval ${theirs})
     update mail_outbox set not_before = not_before - $1::interval ${theirs}`,
    values
  )
  return server.mailNotices()
}
