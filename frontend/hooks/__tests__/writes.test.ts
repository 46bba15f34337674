import { act, renderHook } from "@testing-library/react-native"
import { z } from "zod"
import { ApiError } from "@/api/rest/api-error"
import { useEditor } from "../useEditor"
import { useWrite } from "../useWrite"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** Runs the taps with no render between them, as on a slow phone. */
const tap = (...taps) =>
  act(async () => {
    for (const one of taps) one()
    await jest.advanceTimersByTimeAsync(200)
  })

function editorOf(save, initial = { title: "Mug", note: "" }) {
  const schema = z.object({ title: z.string().trim().min(1), note: z.string() })
  return renderHook(() => useEditor(schema, initial, save)).result.current
}

test("an editor saves once, whether the second tap comes before or after the reply", async () => {
  const save = jest.fn(async () => {})
  const { submit, form } = editorOf(save)
  await tap(submit, submit)
  await tap(submit)
  expect(save).toHaveBeenCalledTimes(1)
  await tap(() => form.setValue("title", "Cup"), submit)
  expect(save).toHaveBeenCalledTimes(2)
})

test("an editor keeps its key until a save succeeds", async () => {
  const post = jest.fn().mockRejectedValueOnce(ApiError.of("unconfirmed"))
  const { submit, form } = editorOf((_, { create }) => create(post))
  await tap(submit)
  await tap(submit)
  await tap(() => form.setValue("title", "Cup"), submit)
  const [first, second, third] = post.mock.calls.flat()
  expect([second === first, third === first]).toEqual([true, false])
})

test("going back to the first try's values undoes a correction whose reply was lost", async () => {
  const lost = ApiError.of("unconfirmed")
  const post = jest
    .fn()
    .mockRejectedValueOnce(lost)
    .mockRejectedValueOnce(new ApiError("key_reused", "", {}, "1"))
  const edit = jest.fn().mockRejectedValueOnce(lost)
  const { submit, form } = editorOf((_, { create }) => create(post, edit))
  for (const title of ["Mug", "Cup", "Mug"])
    await tap(() => form.setValue("title", title), submit)
  expect(edit.mock.calls).toEqual([
    ["1", { title: "Cup" }],
    ["1", { title: "Mug" }],
  ])
})

test.each([
  [{ title: "Mug", note: "" }, { note: "Blue" }],
  [
    { title: "", note: "" },
    { title: "Mug", note: "Blue" },
  ],
])("opened on %j, an editor counts %j as changed", async (initial, changed) => {
  const save = jest.fn(async () => {})
  const { submit, form } = editorOf(save, initial)
  await tap(
    () => form.setValue("title", "Mug "),
    () => form.setValue("note", "Blue"),
    submit
  )
  expect(save.mock.lastCall[1].changed).toEqual(changed)
})

test("a write runs once for each subject, however quick the reply", async () => {
  const { write } = renderHook(useWrite).result.current
  const done = []
  const on = (subject) => () => write(async () => done.push(subject), subject)
  await tap(on("a"), on("a"), on("b"))
  await tap(on("a"))
  expect(done).toEqual(["a", "b"])
  await tap(on("a"))
  expect(done).toEqual(["a", "b", "a"])
})

test("writes in turn keep their order, also past a failure", async () => {
  const { writeInTurn } = renderHook(useWrite).result.current
  const done = []
  await tap(
    () =>
      writeInTurn(() =>
        new Promise((resolve) => setTimeout(resolve, 100)).then(() =>
          done.push(1)
        )
      ),
    () => writeInTurn(() => Promise.reject(ApiError.of("offline"))),
    () => writeInTurn(async () => done.push(3))
  )
  expect(done).toEqual([1, 3])
})
