import { ApiError } from "./api-error"

export type Post<T> = (key: string) => Promise<T>

/** Only has to differ from this account's other keys, and is no secret. */
export function newKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`
}

/**
 * Creates something once, however often it is tried with this key. If an earlier
 * try got through with other values, `edit` corrects what that one made. What
 * cannot be edited, such as a message, is then a second thing.
 */
export async function createOnce<T>(
  key: string,
  post: Post<T>,
  edit?: (id: string) => Promise<T>
): Promise<T> {
  try {
    return await post(key)
  } catch (error) {
    // Only "key_reused" names an id.
    if (!(error instanceof ApiError && error.id)) throw error
    return edit ? edit(error.id) : createOnce(`${key}-`, post)
  }
}
