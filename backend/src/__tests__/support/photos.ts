import sharp from "sharp"

export function picture(width = 64, height = 48, background = "#c0392b") {
  return sharp({ create: { width, height, channels: 4, background } })
}

/** As a phone stores it: large, sideways and tagged with a place. */
export function phonePhoto() {
  const noise = { type: "gaussian", mean: 128, sigma: 30 } as const
  return sharp({
    create: {
      width: 4032,
      height: 3024,
      channels: 3,
      background: "grey",
      noise,
    },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 0/1" },
    })
    .jpeg({ quality: 97 })
    .toBuffer()
}

/** 64 by 96 plain red pixels, encoded with libheif's heif-enc. */
export const HEIC = Buffer.from(
  "AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAUJtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFmAAEAAAAAAAAAHAAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAwmlwcnAAAACkaXBjbwAAAHhodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQArQgEBA3AAAAMAkAAAAwAAAwAeoCCBhZbqSSmubgQEDAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAEAAAABgAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAAAkbWRhdAAAABgoAa8ZgPd8hTf/+KGH/mta/6/BXitCs8A=",
  "base64"
)
