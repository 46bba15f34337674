import { FakeSocket } from "@/app/__tests__/support/fake-socket"
import { LiveConnection } from "../live-connection"

let connection, onDrop, onFrame

beforeEach(() => {
  jest.useFakeTimers()
  FakeSocket.all = []
  onDrop = jest.fn()
  onFrame = jest.fn()
  connection = new LiveConnection()
  connection.start({
    url: "ws://server/ws",
    token: "secret",
    onFrame,
    onDrop,
  })
})
afterEach(() => jest.useRealTimers())

test("it sends the token first, and subscribes again after a drop", () => {
  connection.subscribe("list:1")
  FakeSocket.latest.accept()
  FakeSocket.latest.drop()
  jest.advanceTimersToNextTimer()
  FakeSocket.latest.accept()
  const greeting = [
    { type: "auth", token: "secret" },
    { type: "subscribe", topic: "list:1" },
  ]
  expect(FakeSocket.all.map(({ sent }) => sent)).toEqual([greeting, greeting])
})

test("it waits longer after each failure, up to ten seconds", () => {
  const waits = Array.from({ length: 8 }, () => {
    const start = Date.now()
    FakeSocket.latest.drop()
    jest.advanceTimersToNextTimer()
    return Date.now() - start
  })
  expect(waits[0]).toBeLessThanOrEqual(500)
  expect(waits[3]).toBeGreaterThanOrEqual(2000)
  expect(Math.max(...waits)).toBeLessThanOrEqual(10_000)
})

test("a topic is left only when its last screen is", () => {
  FakeSocket.latest.accept()
  const [leaveOne, leaveOther] = [
    connection.subscribe("list:1"),
    connection.subscribe("list:1"),
  ]
  leaveOne()
  expect(FakeSocket.latest.sent.at(-1).type).toBe("subscribe")
  leaveOther()
  expect(FakeSocket.latest.sent.at(-1)).toEqual({
    type: "unsubscribe",
    topic: "list:1",
  })
})

test("a socket that stops answering is given up", () => {
  const socket = FakeSocket.latest
  socket.accept()
  jest.advanceTimersByTime(25_000)
  socket.emit({ type: "pong" })
  jest.advanceTimersByTime(25_000)
  expect(socket.isClosed).toBe(false)
  jest.advanceTimersByTime(25_000)
  expect([socket.isClosed, onDrop.mock.calls]).toEqual([true, [[false]]])
})

test("once closed, it stays closed", () => {
  FakeSocket.latest.drop()
  connection.close()
  jest.advanceTimersByTime(60_000)
  expect(FakeSocket.all).toHaveLength(1)
})

test.each([
  ["its answer", 0, true],
  ["a while, and is then told that it may have missed events", 1500, false],
])("a read waits for %s", async (_name, delay, wasAwaited) => {
  const frame = { type: "subscribed", topic: "list:1" }
  const read = jest.fn()
  connection.subscribe("list:1")
  void connection.subscribed("list:1").then(read)
  FakeSocket.latest.accept()
  await jest.advanceTimersByTimeAsync(0)
  expect(read).not.toHaveBeenCalled()

  await jest.advanceTimersByTimeAsync(delay)
  FakeSocket.latest.emit(frame)
  await jest.advanceTimersByTimeAsync(0)
  expect(read).toHaveBeenCalledTimes(1)
  expect(onFrame.mock.lastCall).toEqual([frame, wasAwaited])
})
