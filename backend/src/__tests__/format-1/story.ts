import {
  clientFor,
  invite,
  onlyInOrder,
  shareList,
  signIn,
  signUp,
  startExchange,
} from "../support/client"
import { picture } from "../support/photos"

const AWKWARD = 'Line\n\t"two" \\ \u2028 <b>three</b> هدية 🎁'

/** Through release 0.1.0's API, leaves a row in every table and of every kind. */
export async function tellStory(server, provider) {
  const people = {}
  for (const name of ["Anna", "Ben", "Clara", "Dora", "Emil", "Finn", "Greta"])
    people[name] = await signUp(
      server,
      name,
      `${name}@example.org`.toLowerCase()
    )
  const { Anna: anna, Ben: ben, Clara: clara, Dora: dora } = people
  const { Emil: emil, Finn: finn, Greta: greta } = people
  people.unnamed = await signIn(server, "unnamed@example.org")
  const paths = ["/me", "/lists", "/claims", "/notifications", "/exchanges"]

  function watchItem({ id }) {
    paths.push(`/items/${id}`, `/items/${id}/comments`)
  }
  function watchInvite(targetType, targetId, code) {
    paths.push(
      `/invites/${code}`,
      `/invites?${new URLSearchParams({ targetType, targetId })}`
    )
  }
  async function list(owner, givers, wishes, fields) {
    const shared = await shareList(owner, givers, wishes, fields)
    const { id } = shared.list
    paths.push(
      ...["", "/members", "/messages"].map((to) => `/lists/${id}${to}`)
    )
    watchInvite("list", id, shared.code)
    shared.items.forEach(watchItem)
    return { ...shared, id }
  }
  async function suggest(giver, listId, title) {
    const item = await giver.post("/items", { listId, title, reserve: true })
    watchItem(item)
    return item
  }
  async function addPhoto(author, item, colour) {
    const { imageUrl, thumbnailUrl } = await author.put(
      `/items/${item.id}/image`,
      await picture(64, 48, colour).png().toBuffer()
    )
    paths.push(imageUrl, thumbnailUrl)
  }
  async function exchange(members, links = []) {
    const started = await startExchange(members[0], members.slice(1))
    const { path, id, code } = started
    paths.push(path, `${path}/assignment`, `${path}/exclusions`)
    watchInvite("exchange", id, code)
    await members[0].put(`${path}/exclusions`, onlyInOrder(members))
    for (const [member, listId] of links)
      await member.put(`${path}/linked-list`, { listId })
    return (action) => members[0].post(`${path}/${action}`).then(() => started)
  }
  const claim = (giver, item, body) =>
    giver.post(`/items/${item.id}/claims`, body)
  const comment = (giver, item, body) =>
    giver.post(`/items/${item.id}/comments`, { body })
  const chat = (giver, { id }, body) =>
    giver.post(`/lists/${id}/messages`, { body })

  const birthday = await list(
    anna,
    [ben, clara, emil, finn, greta],
    [
      {
        title: "Mug 🎁",
        url: "https://shop.example/mug?a=1&b=2",
        price: "12.30",
        currency: "EUR",
        quantity: 6,
        priority: "high",
        note: AWKWARD,
      },
      { title: "Book", price: "3500", currency: "JPY", priority: "low" },
      ...["Lamp", "Kite", "Tent", "Socks", "Pen"].map((title) => ({ title })),
    ],
    { eventDate: "2027-12-25", note: AWKWARD }
  )
  const [mug, book, lamp, kite, tent, socks] = birthday.items
  await anna.put(`/lists/${birthday.id}/order`, {
    itemIds: birthday.items.map(({ id }) => id).reverse(),
  })
  await addPhoto(anna, mug, "red")
  const mugs = await claim(ben, mug, { qty: 1 })
  for (const change of [
    { qty: 2 },
    { status: "purchased" },
    { status: "reserved" },
  ])
    await ben.patch(`/claims/${mugs.id}`, change)
  await claim(clara, mug, { qty: 3, status: "purchased" })
  await anna.patch(`/items/${mug.id}`, { quantity: 4 })
  await ben.delete(`/claims/${(await claim(ben, book)).id}`)
  await claim(clara, lamp)
  await anna.delete(`/items/${lamp.id}`)
  await addPhoto(ben, await suggest(ben, birthday.id, "Scarf"), "blue")
  const withdrawn = await suggest(clara, birthday.id, "Hat")
  await clara.delete(`/items/${withdrawn.id}`)

  // Three ways to become a former member.
  await claim(emil, kite, { status: "purchased" })
  await claim(finn, tent)
  await claim(greta, socks)
  await addPhoto(greta, await suggest(greta, birthday.id, "Gloves"), "green")
  for (const giver of [ben, clara, emil, finn, greta]) {
    await comment(giver, mug, `${giver.name}: ${AWKWARD}`)
    await chat(giver, birthday, `Hello from ${giver.name}`)
  }
  await emil.delete(`/lists/${birthday.id}/members/${emil.id}`)
  await anna.delete(`/lists/${birthday.id}/members/${finn.id}`)

  const revoked = await invite(anna, "list", birthday.id, [])
  await anna.delete(`/invites/${revoked}`)
  paths.push(`/invites/${revoked}`)

  const deleted = await list(clara, [ben], undefined, { occasion: "other" })
  await claim(ben, deleted.item)
  await clara.delete(`/lists/${deleted.id}`)

  // Dora draws Ben and is not on his roster. Anna draws Clara and is on hers.
  const wedding = await list(ben, [anna], undefined, { occasion: "wedding" })
  const winter = await list(clara, [anna, ben], undefined, {
    occasion: "holiday",
  })
  const drawn = await exchange(
    [dora, ben, anna, clara, greta, finn],
    [
      [ben, wedding.id],
      [clara, winter.id],
    ]
  )
  const { path } = await drawn("draw")
  for (const [giver, { id, item }] of [
    [dora, wedding],
    [anna, winter],
  ]) {
    await claim(giver, item)
    await comment(giver, item, "Leave this to me")
    await chat(giver, { id }, "Any ideas?")
    await addPhoto(giver, await suggest(giver, id, "Candle"), "orange")
  }
  await ben.post(`${path}/nudge`)

  const past = await list(emil, [clara])
  const closed = await exchange([ben, emil, dora], [[emil, past.id]])
  await closed("draw")
  await claim(ben, past.item, { status: "purchased" })
  await closed("close")

  const reset = await exchange([anna, emil, finn])
  await reset("draw")
  await reset("reset")
  await exchange([greta, ben, clara])
  await greta.delete("/me")

  await clara.post("/notifications/read", {})
  await finn.patch("/me", {
    notifications: { gifts: false, conversations: false },
  })

  const visitor = clientFor(server.url)
  const { nonce, extraParams } = await visitor.post("/auth/social/local/start")
  const idToken = await provider.sign({
    sub: "anna",
    email: anna.email,
    email_verified: true,
    nonce: extraParams.nonce,
  })
  await visitor.post("/auth/social/local/verify", { nonce, idToken })
  await visitor.post("/auth/social/local/start")
  await visitor.post("/auth/email/request", { email: ben.email })

  const tokens = Object.fromEntries(
    Object.entries(people).map(([name, { token }]) => [name, token])
  )
  return { tokens, paths, barredCode: birthday.code }
}
