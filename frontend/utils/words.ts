import { toUnicode } from "punycode/"

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`
}

/** A row's grey line, from the parts that apply. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ")
}

/** A shop's name as people write it, unless Latin letters mix with Greek or Cyrillic look-alikes. */
export function hostOf(url: string): string {
  const host = url
    .replace(/^https?:\/\/([^/]*@)?(www\.)?/, "")
    .split(/[/?#]/)[0]!
  try {
    const name = toUnicode(host)
    return /[a-z][^.]*[Ͱ-ԯ]|[Ͱ-ԯ][^.]*[a-z]/.test(name) ? host : name
  } catch {
    return host
  }
}

export function nameOf(
  person: { displayName: string },
  isMine?: boolean
): string {
  return isMine ? `${person.displayName} (you)` : person.displayName
}
