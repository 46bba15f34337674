import { LIMITS } from "@wishlist/contract/plain"
import { useRef, useState } from "react"
import { pickPhoto, type PickedPhoto } from "@/api/device/photos"
import { ApiError, logIfUnexpected, messageOf } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"

/** `source` is the local address of what will be uploaded. */
type Chosen = { preview: string; source: string }

export type PhotoChoice = {
  /** A path on the server, or a local address once another photo is picked. */
  uri: string | null
  isChanged: boolean
  isPreparing: boolean
  problem: string | null
  pick(): Promise<void>
  remove(): void
  /** Waits for a photo that is being prepared. Null removes the stored one, and undefined leaves it. */
  change(): Promise<ArrayBuffer | null | undefined>
}

/** How JPEG, PNG, GIF, WebP, and HEIC or AVIF files start. */
const PHOTO_START = /^(\xff\xd8|\x89PNG|GIF8|RIFF|[^]{4}ftyp)/

async function bytesAt(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer()
}

async function prepare({ uri, shrink }: PickedPhoto): Promise<Chosen> {
  const small = await shrink().catch(() => null)
  if (small) return { preview: small, source: small }

  // Most browsers cannot read HEIC, and the server can.
  const body = await bytesAt(uri)
  const start = String.fromCharCode(...new Uint8Array(body.slice(0, 8)))
  if (!PHOTO_START.test(start)) throw ApiError.of("invalid_image")
  if (body.byteLength > LIMITS.imageBytes) throw ApiError.of("too_large")
  const { dataUrl } = await api.post("/images/preview", { body })
  return { preview: dataUrl, source: uri }
}

export function usePhotoChoice(stored: string | null): PhotoChoice {
  const [chosen, setChosen] = useState<Chosen | null>()
  const [isPreparing, setIsPreparing] = useState(false)
  const [problem, setProblem] = useState<string | null>(null)
  const preparing = useRef<Promise<Chosen>>(null)

  async function pick(): Promise<void> {
    setProblem(null)
    try {
      const picked = await pickPhoto()
      if (!picked) return
      setIsPreparing(true)
      preparing.current = prepare(picked)
      setChosen(await preparing.current)
    } catch (error) {
      logIfUnexpected(error)
      setProblem(messageOf(error))
    }
    preparing.current = null
    setIsPreparing(false)
  }

  return {
    uri: chosen === undefined ? stored : (chosen?.preview ?? null),
    isChanged: isPreparing || !!chosen || (chosen === null && !!stored),
    isPreparing,
    problem,
    pick,
    remove: () => setChosen(null),
    async change() {
      const latest = (await preparing.current) ?? chosen
      return latest && bytesAt(latest.source)
    },
  }
}
