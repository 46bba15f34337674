import { spawn } from "node:child_process"
import { once } from "node:events"
import { expect } from "@playwright/test"
import { freePort } from "../../backend/src/__tests__/support/port"

// Playwright drives only its own build of WebKit. Debian's speaks WebDriver.

/** Tries again until it works, since WebDriver does not wait for a page to settle. */
async function eventually(step) {
  let result
  await expect(async () => void (result = await step())).toPass({
    timeout: 30_000,
    intervals: [100],
  })
  return result
}

/** A window of WebKitGTK, on a display of its own. */
export async function openWebKit() {
  const port = await freePort()
  const driver = spawn(
    "xvfb-run",
    [
      "--auto-servernum",
      "--server-args=-screen 0 1024x1024x24",
      "WebKitWebDriver",
      "--host=127.0.0.1",
      `--port=${port}`,
    ],
    // The browser then gives its language as "C", which the app has to survive.
    { detached: true, stdio: "ignore", env: { ...process.env, LC_ALL: "C" } }
  )
  await once(driver, "spawn")
  const stop = () => process.kill(-driver.pid)
  let base = `http://127.0.0.1:${port}`

  async function send(path, body = {}, method = "POST") {
    const reply = await fetch(base + path, {
      method,
      body: method === "POST" ? JSON.stringify(body) : undefined,
    })
    const { value } = await reply.json()
    if (!reply.ok) throw new Error(`${path}: ${value.error} ${value.message}`)
    return value
  }

  try {
    await eventually(() => send("/status", null, "GET"))
    base += `/session/${(await send("/session", { capabilities: {} })).sessionId}`
    await send("/window/rect", { width: 450, height: 900 })
  } catch (error) {
    stop()
    throw error
  }

  /** Runs a function in the page. */
  const run = (script, ...args) =>
    send("/execute/sync", { script: `return (${script})(...arguments)`, args })

  /** The enabled element on the top screen. */
  async function find(selector) {
    const found = await run(
      (css) =>
        [...document.querySelectorAll(css)].findLast(
          (node) => !node.closest("[inert], [disabled]")
        ),
      selector
    )
    if (!found) throw new Error(`No ${selector}`)
    return found
  }

  const actOn = (selector, action, body) =>
    eventually(async () => {
      const [id] = Object.values(await find(selector))
      await send(`/element/${id}/${action}`, body)
    })

  const watchFaults = () =>
    run(() => {
      window.faults = []
      console.error = (...parts) => window.faults.push(parts.join(" "))
      addEventListener("error", ({ message }) => console.error(message))
      addEventListener("unhandledrejection", ({ reason }) =>
        console.error(reason)
      )
    })

  return {
    run,
    goto: (url) => send("/url", { url }).then(watchFaults),
    reload: () => send("/refresh").then(watchFaults),
    faults: () => run(() => window.faults),
    press: (name) => actOn(`button[aria-label="${name}"]`, "click"),
    type: (name, text) =>
      actOn(
        `input[aria-label="${name}"], textarea[aria-label="${name}"]`,
        "value",
        { text }
      ),
    async doubleTap(name) {
      const origin = await eventually(() =>
        find(`button[aria-label="${name}"]`)
      )
      const tap = ["pointerDown", "pointerUp"].map((type) => ({
        type,
        button: 0,
      }))
      const actions = [
        { type: "pointerMove", origin, x: 0, y: 0 },
        ...tap,
        { type: "pause", duration: 150 },
        ...tap,
      ]
      await send("/actions", {
        actions: [{ type: "pointer", id: "finger", actions }],
      })
    },
    chooseFile: (text) => actOn("input[type=file]", "value", { text }),
    /** Waits until the page shows these words. */
    sees: (words) =>
      eventually(async () =>
        expect(await run(() => document.body.innerText)).toContain(words)
      ),
    screenshot: async () =>
      Buffer.from(await send("/screenshot", null, "GET"), "base64"),
    close: () => send("", null, "DELETE").finally(stop),
  }
}
