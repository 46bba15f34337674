import { LIMITS } from "@wishlist/contract"
import sharp from "sharp"
import { expect, test } from "vitest"
import { clientFor, family } from "../../__tests__/support/client"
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

test("HEIC and a PNG's transparency come through", async () => {
  const heic = (await upload(HEIC)).image
  expect(await heic.metadata()).toMatchObject({ width: 64, height: 96 })
  expect((await heic.stats()).dominant.r).toBeGreaterThan(240)
  const glass = await picture(8, 8, "#ff000080").png().toBuffer()
  expect((await (await upload(glass)).image.stats()).isOpaque).toBe(false)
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
