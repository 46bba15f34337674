import fs from "node:fs"
import { afterAll, afterEach, expect, test, vi } from "vitest"
import { cleanUp, scratchFolder } from "../../__tests__/support/process"
import { lockFolder } from "../database/folder-lock"

afterEach(() => vi.doUnmock("fs-native-extensions"))
afterAll(cleanUp)

test("the lock works where the file has to be open for reading, as on Windows", async () => {
  // LockFileEx needs read or write access, and libuv opens "a" with neither.
  vi.doMock("fs-native-extensions", () => ({
    tryLock: (fd) => fs.readSync(fd, Buffer.alloc(1)) === 0,
  }))
  const unlock = await lockFolder(scratchFolder())
  expect(unlock).not.toThrow()
})

test("a system without the addon is told what to do", async () => {
  vi.doMock("fs-native-extensions", () => {
    throw new Error("Cannot find addon")
  })
  await expect(lockFolder(scratchFolder())).rejects.toThrow(
    /Alpine.*DATABASE_URL/
  )
})
