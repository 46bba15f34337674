/** A sign as the table holds it: "US $", "us$" and "ＵＳ＄" are one. "F CFA" and "FCFA" are two currencies. */
export function foldSign(sign: string): string {
  return sign
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\p{Cf}/gu, "")
    .replace(/([a-z] )(?=[a-z])|\s/g, "$1")
    .replace(/’/g, "'")
    .replace(/\.$/, "")
}
