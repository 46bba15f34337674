import { found } from "../domain/refusal"

/** JSON of type T that the database has already written out, sent on unparsed. */
export class JsonText<T> {
  readonly text: string

  constructor(text: string | null | undefined) {
    this.text = found(text)
  }

  parse(): T {
    return JSON.parse(this.text) as T
  }
}
