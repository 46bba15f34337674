import sharp from "sharp"
import {
  HEIC,
  phonePhoto,
  picture,
} from "../backend/src/__tests__/support/photos"
import {
  button,
  expect,
  field,
  pickFile,
  row,
  test,
  text,
} from "./support/fixtures"
import { newWish } from "./support/new-wish"

for (const [name, type, make, expected] of [
  ["phone.jpg", "image/jpeg", phonePhoto, { width: 960, height: 1280 }],
  [
    "glass.png",
    "image/png",
    () => picture(40, 30, "#ff000080").png().toBuffer(),
    { width: 40, hasAlpha: true },
  ],
  ["shop.webp", "image/webp", () => picture().webp().toBuffer(), { width: 64 }],
  [
    "glass.avif",
    "image/avif",
    () => picture(40, 30, "#ff000080").avif().toBuffer(),
    { width: 40, hasAlpha: true },
  ],
  ["apple.heic", "image/heic", () => HEIC, { width: 64, height: 96 }],
  [
    "IMG_1.HEIC",
    "application/octet-stream",
    () => HEIC,
    { width: 64, height: 96 },
  ],
]) {
  test(`${name} becomes the wish's photo`, async ({ server, visit }) => {
    const { page, anna, saved } = await newWish(server, visit)
    await field(page, "Title").fill("Mug")
    await pickFile(page, "Add a photo", name, type, await make())
    await expect(page.getByAltText("The chosen photo")).not.toHaveJSProperty(
      "naturalWidth",
      0
    )
    await button(page, "Save").click()
    await expect(row(page, "Mug").locator("img")).toHaveJSProperty(
      "naturalWidth",
      144
    )

    const metadata = await sharp(
      await anna.get((await saved())[0].imageUrl)
    ).metadata()
    expect(metadata).toMatchObject(expected)
    expect(metadata.exif).toBeUndefined()
  })
}

test("a text file named .jpg is refused at once, and a failed upload adds no second wish", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit)
  await field(page, "Title").fill("Mug")
  await pickFile(
    page,
    "Add a photo",
    "letter.jpg",
    "image/jpeg",
    Buffer.from("Dear Santa")
  )
  await expect(text(page, "not a photo")).toBeVisible()
  await expect(field(page, "Title")).toHaveValue("Mug")

  await pickFile(
    page,
    "Add a photo",
    "mug.png",
    "image/png",
    await picture().png().toBuffer()
  )
  await expect(button(page, "Replace")).toBeVisible()
  await page.route("**/image", (route) => route.fulfill({ status: 413 }), {
    times: 1,
  })
  await button(page, "Save").click()
  await expect(
    text(page, /The wish is saved, but its photo is not.*too large/)
  ).toBeVisible()
  expect(await saved()).toMatchObject([{ title: "Mug", imageUrl: null }])
  await field(page, "Note").fill("Blue")
  await button(page, "Save").click()
  await expect(row(page, "Mug").locator("img")).toBeVisible()
  expect(await saved()).toMatchObject([{ title: "Mug", note: "Blue" }])
})

test("48 megapixels are saved where a canvas is capped, also if Save is tapped at once", async ({
  server,
  visit,
}) => {
  // As on iOS, a larger canvas gives no context.
  function capCanvas() {
    const { getContext } = HTMLCanvasElement.prototype
    HTMLCanvasElement.prototype.getContext = function (...options) {
      return this.width * this.height > 4096 ** 2
        ? null
        : getContext.apply(this, options)
    }
  }
  const photo = await picture(8000, 6000).jpeg().toBuffer()
  const { page, anna, saved } = await newWish(server, visit, {
    prepare: (fresh) => fresh.addInitScript(capCanvas),
  })
  await field(page, "Title").fill("Mug")
  await pickFile(page, "Add a photo", "large.jpg", "image/jpeg", photo)
  await field(page, "Title").press("Enter")
  await expect(row(page, "Mug").locator("img")).toBeVisible()

  const stored = sharp(await anna.get((await saved())[0].imageUrl))
  expect(await stored.metadata()).toMatchObject({ width: 1280, height: 960 })
  expect((await stored.stats()).dominant.r).toBeGreaterThan(150)
})
