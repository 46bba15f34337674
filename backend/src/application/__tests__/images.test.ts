import { LIMITS } from "@wishlist/contract"
import sharp from "sharp"
import { expect, test } from "vitest"
import { clientFor, family, shareList } from "../../__tests__/support/client"
import { HEIC, phonePhoto, picture } from "../../__tests__/support/photos"
import { useServer } from "../../__tests__/support/server"

const server = useServer()

async function upload(bytes) {
  const { anna, ben, item } = await family(server)
  const { imageUrl, thumbnailUrl } = await anna.put(
    `/items/${item.id}/image`,
    bytes
  )
  return {
    image: sharp(await ben.get(imageUrl)),
    thumbnail: sharp(await ben.get(thumbnailUrl)),
  }
}

test("a large sideways phone photo comes out upright, shrunk and untagged", async () => {
  const photo = await phonePhoto()
  expect(photo.length).toBeGreaterThan(8e6)
  expect((await sharp(photo).metadata()).exif).toBeDefined()

  const { image, thumbnail } = await upload(photo)
  const { width, height, exif, xmp, orientation } = await image.metadata()
  expect([width, height, exif, xmp, orientation]).toEqual([
    960,
    1280,
    undefined,
    undefined,
    undefined,
  ])
  expect(await thumbnail.metadata()).toMatchObject({ width: 144, height: 144 })
})

test.each(["webp", "avif", "gif"])("%s comes through", async (format) => {
  const { image } = await upload(await picture().toFormat(format).toBuffer())
  expect(await image.metadata()).toMatchObject({ width: 64, height: 48 })
  expect((await image.stats()).dominant.r).toBeGreaterThan(180)
})

test("HEIC comes through", async () => {
  const heic = (await upload(HEIC)).image
  expect(await heic.metadata()).toMatchObject({ width: 64, height: 96 })
  expect((await heic.stats()).dominant.r).toBeGreaterThan(240)
})

test.each(["png", "avif", "webp"])(
  "%s keeps its transparency",
  async (format) => {
    const glass = await picture(8, 8, "#ff000080").toFormat(format).toBuffer()
    for (const stored of Object.values(await upload(glass)))
      expect((await stored.stats()).channels[3].mean).toBeCloseTo(128, -1)
  }
)

test.each([undefined, "application/octet-stream", "application/json"])(
  "the bytes say what a photo is, under the type %s",
  async (type) => {
    const { anna, item } = await family(server)
    const { status } = await fetch(`${server.url}/items/${item.id}/image`, {
      method: "PUT",
      headers: {
        authorization: `Bearer ${anna.token}`,
        ...(type && { "content-type": type }),
      },
      body: HEIC,
    })
    expect(status).toBe(200)
  }
)

test("a 48-megapixel photo is saved", async () => {
  const { image } = await upload(
    await picture(8064, 6048).jpeg({ optimiseCoding: false }).toBuffer()
  )
  expect(await image.metadata()).toMatchObject({ width: 1280, height: 960 })
})

test("a preview is a thumbnail for whoever is signed in, and stores nothing", async () => {
  const { anna } = await family(server)
  const count = () => server.sql("select count(*) from item_images")
  const before = await count()
  const { dataUrl } = await anna.post("/images/preview", HEIC)
  const thumbnail = sharp(await (await fetch(dataUrl)).arrayBuffer())
  expect((await thumbnail.stats()).dominant.r).toBeGreaterThan(240)
  expect(await count()).toEqual(before)
  expect(
    await anna.outcome("POST", "/images/preview", Buffer.from("Dear Santa"))
  ).toBe("400 invalid_image")
  expect(
    await clientFor(server.url, "wrong").outcome(
      "POST",
      "/images/preview",
      HEIC
    )
  ).toBe("401 signed_out")
})

test("what is not a photo, or too large, is refused and the old image stays", async () => {
  const { anna, item } = await family(server)
  const path = `/items/${item.id}/image`
  const { imageUrl } = await anna.put(path, await picture().png().toBuffer())
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
  for (const bytes of [
    Buffer.from("Dear Santa"),
    Buffer.from(svg),
    Buffer.alloc(0),
    HEIC.subarray(0, 360),
  ]) {
    expect(await anna.outcome("PUT", path, bytes)).toBe("400 invalid_image")
  }
  expect(
    await anna.outcome("PUT", path, Buffer.alloc(LIMITS.imageBytes + 1))
  ).toBe("413 too_large")
  expect(
    await anna.outcome("PUT", path, await picture(8000, 8000).png().toBuffer())
  ).toBe("413 too_large")
  expect(await anna.outcome("GET", imageUrl)).toBe("200")
})

test("an image follows its item's policy and is cached privately", async () => {
  const { anna, ben, clara, list, item } = await family(server)
  const bytes = await picture().png().toBuffer()
  const suggestion = await ben.post("/items", {
    listId: list.id,
    title: "Scarf",
  })
  const { imageUrl, thumbnailUrl } = await ben.put(
    `/items/${suggestion.id}/image`,
    bytes
  )

  expect((await clara.send("GET", imageUrl)).headers).toMatchObject({
    "cache-control": expect.stringMatching(/^private/),
    vary: "authorization",
  })
  expect(await anna.outcome("GET", imageUrl)).toBe("404 not_found")
  expect(await anna.outcome("GET", thumbnailUrl)).toBe("404 not_found")
  expect(await clientFor(server.url).outcome("GET", imageUrl)).toBe(
    "401 signed_out"
  )
  expect(
    await clara.outcome("PUT", `/items/${suggestion.id}/image`, bytes)
  ).toBe("403 author_only")
  expect((await anna.put(`/items/${item.id}/image`, bytes)).imageUrl).not.toBe(
    imageUrl
  )

  expect(await ben.delete(`/items/${suggestion.id}/image`)).toMatchObject({
    imageUrl: null,
  })
  expect(await clara.outcome("GET", imageUrl)).toBe("404 not_found")
})

test("an account's quota counts what it uploaded, and nobody else's photos", async () => {
  const { anna, ben, list, item } = await family(server)
  const bytes = await picture().png().toBuffer()
  const put = (person, { id }) =>
    person.outcome("PUT", `/items/${id}/image`, bytes)
  const suggestion = await ben.post("/items", {
    listId: list.id,
    title: "Scarf",
  })
  await put(ben, suggestion)
  const [{ size }] = await server.sql(
    "select length(image) + length(thumbnail) as size from item_images where item_id = $1",
    [suggestion.id]
  )
  // Leaves Ben room for one more.
  await server.sql(
    "update item_images set image = convert_to(repeat('x', $2), 'utf8'), thumbnail = '' where item_id = $1",
    [suggestion.id, LIMITS.photoBytesPerAccount - size]
  )

  const lists = await Promise.all([1, 2, 3].map(() => shareList(ben, [])))
  const outcomes = await Promise.all(lists.map(({ item }) => put(ben, item)))
  expect(outcomes.toSorted()).toEqual([
    "200",
    "409 photo_quota",
    "409 photo_quota",
  ])
  const [saved, refused] = ["200", "409 photo_quota"].map(
    (outcome) => lists[outcomes.indexOf(outcome)].item
  )
  expect(await ben.get(`/items/${refused.id}`)).toMatchObject({
    imageUrl: null,
  })
  expect(await put(ben, saved)).toBe("200")
  expect(await put(anna, item)).toBe("200")

  await ben.delete(`/items/${suggestion.id}`)
  expect(await put(ben, refused)).toBe("200")
  await expect(
    server.sqlAs(ben, "select uploaded_by from item_images")
  ).rejects.toThrow(/permission denied/)
})
