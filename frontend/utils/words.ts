export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`
}

/** A row's grey line, from the parts that apply. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ")
}

export function hostOf(url: string): string {
  return url.replace(/^https?:\/\/([^/]*@)?(www\.)?/, "").split(/[/?#]/)[0]!
}

export function nameOf(
  person: { displayName: string },
  isMine?: boolean
): string {
  return isMine ? `${person.displayName} (you)` : person.displayName
}
