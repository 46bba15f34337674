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

/** Shops name the product in the address, as in /blue-stoneware-mug-1234.html. No page is fetched. */
export function titleOfLink(url: string): string {
  const slugs = new URL(url).pathname.split("/").map((part) => {
    const words = new URLSearchParams(`=${part}`)
      .get("")!
      .replace(/\.\w+$/, "")
      .split(/[-_\s]+/)
    return words.filter((word) => /^(?!.*\d{4})[^=]+$/.test(word))
  })
  const [longest = []] = slugs
    .filter((words) => words.length > 1)
    .sort((a, b) => b.length - a.length)
  const title = longest.slice(0, 12).join(" ") || hostOf(url)
  return title.charAt(0).toUpperCase() + title.slice(1)
}

export function nameOf(
  person: { displayName: string },
  isMine?: boolean
): string {
  return isMine ? `${person.displayName} (you)` : person.displayName
}
