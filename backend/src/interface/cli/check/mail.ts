import { emailSchema } from "@wishlist/contract"
import { storedAddress } from "../../../domain/email-address"
import { reasonOf } from "../../../domain/reason"
import { SetupError } from "../../../domain/setup-error"
import type { Settings } from "../../../settings"

/** By Nodemailer's error codes. */
const REMEDIES: Record<string, string> = {
  EAUTH:
    "Check the user and the password in SMTP_URL, and percent-encode them. Many providers want an app password.",
  ETLS: "A password is only sent over TLS. Use smtps:// on port 465, or a port that offers STARTTLS.",
  EENVELOPE:
    "Check the recipient, and that this account may send as MAIL_FROM.",
  EMESSAGE: "Check that this account may send as MAIL_FROM.",
  address_unsupported: "That takes a mail server with SMTPUTF8.",
}
const OTHERWISE =
  "Check the host and the port in SMTP_URL: smtps:// goes with 465, and smtp:// with 587."

export async function checkMail(
  { smtp, publicUrl }: Settings,
  recipient: string
): Promise<string> {
  if (!smtp) {
    if (!publicUrl?.startsWith("https:"))
      return "SMTP_URL is not set, so sign-in codes are printed on the server's terminal."
    throw new SetupError(
      "Nobody would get a sign-in code. Set SMTP_URL and MAIL_FROM."
    )
  }
  const { data } = emailSchema.safeParse(recipient || smtp.from)
  const to = data && storedAddress(data)
  if (!to)
    throw new SetupError(`"${recipient || smtp.from}" is no e-mail address.`)

  const { smtpMailer } = await import("../../../infrastructure/smtp-mail")
  const mailer = smtpMailer(smtp)
  try {
    await mailer.send({
      to,
      subject: "Test from Gift Wishlist",
      text: "Mail works, so sign-in codes can arrive too.\n",
    })
  } catch (error) {
    const { code = "" } = error as NodeJS.ErrnoException
    throw new SetupError(
      `No test mail was sent (${reasonOf(error).trim()}). ${REMEDIES[code] ?? OTHERWISE}`
    )
  } finally {
    mailer.close()
  }
  return `The mail server took a test mail for ${data}. See that it arrives.`
}
