// Loaded into a server and its threads by NODE_OPTIONS, between them and Node's fs.
const fs = require("node:fs")
const { isMainThread, MessagePort } = require("node:worker_threads")

const { DISK_FULL, DISK_LOW, DISK_DIARY } = process.env
const { writeSync, openSync } = fs
const paths = new Map()
const diary = DISK_DIARY && openSync(DISK_DIARY, "a")
const isLog = (fd) => /pg_wal.[0-9A-F]{24}$/.test(paths.get(fd))

function note(event) {
  if (diary) writeSync(diary, `${event}\n`)
}

function before(owner, name, watch) {
  const original = owner[name]
  owner[name] = function (...args) {
    watch(...args)
    return original.apply(this, args)
  }
}

fs.openSync = (path, ...rest) => {
  const fd = openSync(path, ...rest)
  paths.set(fd, String(path))
  return fd
}

before(fs, "writeSync", (fd) => {
  if (!paths.get(fd)?.startsWith(process.env.DATA_DIR)) return
  if (DISK_FULL && fs.existsSync(DISK_FULL)) {
    const error = new Error("ENOSPC: no space left on device, write")
    throw Object.assign(error, { code: "ENOSPC" })
  }
  note(isLog(fd) ? "log" : "data")
})
for (const name of [
  "ftruncateSync",
  "truncateSync",
  "unlinkSync",
  "renameSync",
])
  before(fs, name, () => note("data"))
before(fs, "fdatasyncSync", (fd) => isLog(fd) && note("flush"))
before(MessagePort.prototype, "postMessage", (message) => {
  if (!isMainThread && Buffer.isBuffer(message)) note("reply")
})

const { statfsSync } = fs
fs.statfsSync = (path) => ({
  ...statfsSync(path),
  ...(DISK_LOW && fs.existsSync(DISK_LOW) && { bavail: 10_000, bsize: 4096 }),
})
