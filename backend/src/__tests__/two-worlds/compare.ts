import { expect } from "vitest"
import { statusesOf } from "../../interface/route"
import { ROUTES } from "../../interface/routes"
import { CHORES, GIVING, VISIBLE } from "./giver-actions"
import {
  both,
  createNotebook,
  RELATIONS,
  rowsOf,
  takeFrames,
} from "./observations"
import { actAsOwner } from "./owner-actions"
import { pick } from "./place"
import { createWorld } from "./world"

/** The actions that have succeeded, and the events and notifications that have been sent. */
export const exercised = new Set()

function record(name, reply) {
  if (!reply?.status) return
  expect(reply.status, name).toBeLessThan(500)
  if (reply.status >= 400) return
  exercised.add(name)
  const route = ROUTES.find(({ method, url }) => name === `${method} ${url}`)
  if (!route || route.produces) return
  expect(statusesOf(route)).toContain(reply.status)
  expect(route.reply?.parse(reply.body)).toEqual(reply.body)
}

function isHidden({ name, on, isInBoth }) {
  return name in GIVING && on !== "kept" && !isInBoth
}

/** `who` is a name, or a number that picks among those who can take the step. */
function actorOf(world, step) {
  const { people, owners, kim } = world
  if (typeof step.who === "string")
    return people.find(({ name }) => name === step.who)
  if (isHidden(step))
    return step.on === "surprise"
      ? kim
      : pick(
          people.filter((person) => !owners.includes(person)),
          step.who
        )
  return pick(
    step.name in GIVING || step.name in VISIBLE ? people : owners,
    step.who
  )
}

/** Owners may not read the system columns of lists and items, so the operator reads their xmin. */
function versionsOf({ server, places }) {
  return server.sql(
    `select id, xmin::text from lists where id = $1
     union all select id, xmin::text from items where list_id = $1 and not is_suggestion order by id`,
    [places.list.id]
  )
}

function hiddenRows({ places }, rows) {
  const isOn = ({ id, wishIds }, row) =>
    [id, ...wishIds].some((each) => row.includes(each))
  return rows.filter(
    ({ name, row }) =>
      isOn(places.surprise, row) ||
      (isOn(places.list, row) &&
        (RELATIONS.hidden.includes(name) ||
          row.includes('"is_suggestion": true')))
  )
}

/** What has reached each owner since the last look, and all that they can read. */
async function look(world) {
  const { server, people, owners } = world
  const frames = await takeFrames(
    server,
    people.map(({ line }) => line)
  )
  for (const { type, notification } of frames.flat())
    exercised.add(type).add(notification?.kind)
  const sent = server.mails.splice(0)
  const views = []
  for (const owner of owners) {
    const rows = await rowsOf(server, owner)
    expect(
      hiddenRows(world, rows),
      `an owner noticed: ${owner.name} reads`
    ).toEqual([])
    const mails = sent.filter(({ to }) => to === owner.email)
    owner.mails = [...(owner.mails ?? []), ...mails]
    views.push({ frames: frames[people.indexOf(owner)], rows, mails })
  }
  return { views, versions: await versionsOf(world) }
}

/** All that the owners observe, step by step. */
async function live(world, steps, isBusy) {
  const notebooks = world.people.map(() => createNotebook(world.ids))
  const seen = []
  let last = await look(world)
  for (const [index, step] of steps.entries()) {
    const { name, on, n } = step
    if (isHidden(step) && !isBusy) continue
    Object.assign(world.clock, { step: index, isHidden: isHidden(step) })
    const actor = actorOf(world, step)
    const turn = { world, place: world.places[on], actor, n }
    const reply = await ((GIVING[name] ?? VISIBLE[name])?.(turn) ??
      actAsOwner(name, turn))
    record(name, reply)

    if (isHidden(step)) {
      if (steps[index + 1] && isHidden(steps[index + 1])) continue
      const views = last.views.map(({ rows }) => ({
        frames: [],
        rows,
        mails: [],
      }))
      expect(
        await look(world),
        `an owner noticed step ${index}, or one before`
      ).toEqual({ ...last, views })
      continue
    }
    // Exclusions come in the order of their ids.
    if (name === "GET /exchanges/:id/exclusions" && reply.status === 200)
      reply.body = reply.body
        .map((pair) => Object.values(pair).map((id) => world.ids.indexOf(id)))
        .sort()
    last = await look(world)
    last.views.forEach((view, place) => {
      const owner = world.owners[place]
      const replies =
        owner === actor && !(name in CHORES) ? [reply ?? null] : []
      seen.push({
        step: `${index} ${name}`,
        owner: owner.name,
        ...notebooks[place]({ ...view, replies }),
      })
    })
  }
  return seen
}

let casts = 0

/** Runs the steps in a busy world, and in a quiet one that skips the hidden ones. */
export async function expectSameForOwners([busy, quiet], steps) {
  const cast = casts++
  const [inBusy, inQuiet] = await both(
    [busy, quiet].map(async (server) => {
      const world = await createWorld(server, cast)
      return live(world, steps, server === busy).finally(() => {
        for (const { line } of world.people) line.socket.terminate()
      })
    })
  )
  inQuiet.forEach((view, index) =>
    expect(inBusy[index], "an owner noticed a difference").toEqual(view)
  )
}
