import { execFileSync } from "node:child_process"
import { randomUUID } from "node:crypto"
import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import pg from "pg"
import { findPostgres } from "../../../../scripts/programs.mjs"
import { freePort } from "./port"

export async function runSql(url, text, values = []) {
  const client = new pg.Client(url)
  await client.connect()
  try {
    return (await client.query(text, values)).rows
  } finally {
    await client.end()
  }
}

/** Owned by an ordinary user, as on a hosted PostgreSQL. */
export async function createDatabase(clusterUrl) {
  const name = `test_${randomUUID().replaceAll("-", "")}`
  await runSql(clusterUrl, `create database ${name} owner app`)
  return clusterUrl.replace("postgres@", "app@").replace(/\w+$/, name)
}

/** A throwaway PostgreSQL server on loopback. */
export async function startCluster({ isDurable = false } = {}) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "wishlist-postgres-"))
  const port = await freePort()
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : {}
  if (user.uid) fs.chownSync(folder, user.uid, user.gid)
  const run = (program, ...args) =>
    execFileSync(
      path.join(findPostgres(), program),
      ["-D", path.join(folder, "data"), ...args],
      {
        ...user,
        cwd: folder,
        stdio: "ignore",
      }
    )
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c fsync=${isDurable}`
  const start = () =>
    run("pg_ctl", "start", "-w", "-l", path.join(folder, "log"), "-o", options)
  const stop = () => run("pg_ctl", "stop", "-m", "fast")

  run(
    "initdb",
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--no-locale",
    "--no-sync"
  )
  start()
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`
  await runSql(url, "create role app login createrole")
  return {
    url,
    start,
    stop,
    remove() {
      stop()
      fs.rmSync(folder, { recursive: true })
    },
  }
}
