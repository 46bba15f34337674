import { useVirtualizer } from "@tanstack/react-virtual"
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from "react"
import { ADD_BUTTON_CLEARANCE } from "@/constants/layout"
import type { RowWindowProps } from "./RowWindow"

const USUAL_HEIGHT = 88
const SPARE_ROWS = 8

const SCROLLER: CSSProperties = {
  flex: 1,
  minHeight: 0,
  overflowY: "auto",
  // Rows are then moved as one layer, and not painted again in each frame.
  willChange: "scroll-position",
}
const CONTENT: CSSProperties = { position: "relative" }
// Containment spares the browser a look at every row for each one that is added.
const CELL: CSSProperties = {
  position: "absolute",
  width: "100%",
  contain: "content",
}

function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false)
  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsPainted(true))
    return () => cancelAnimationFrame(frame)
  }, [])
  return isPainted
}

/** The web's FlatList draws all of its cells again for each new one, which a slow phone cannot keep up with. */
export function RowWindow<Entry extends { id: string }>({
  entries,
  render,
}: RowWindowProps<Entry>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null)
  // The first screenful is painted in plain flow. Measuring it would draw it twice before that.
  const isPainted = useIsPainted()
  // eslint-disable-next-line react-hooks/incompatible-library -- The React Compiler is not in use.
  const rows = useVirtualizer({
    count: entries.length,
    getItemKey: useCallback((index: number) => entries[index]!.id, [entries]),
    getScrollElement: () => (isPainted ? scroller.current : null),
    initialRect: {
      width: window.innerWidth,
      height: window.innerHeight - USUAL_HEIGHT,
    },
    estimateSize: () => USUAL_HEIGHT,
    overscan: useDeferredValue(isPainted ? SPARE_ROWS : 0),
    paddingEnd: ADD_BUTTON_CLEARANCE,
    directDomUpdates: true,
    directDomUpdatesMode: "position",
    useFlushSync: false,
  })
  return (
    <div ref={scroller} tabIndex={0} style={SCROLLER}>
      <div ref={rows.containerRef} style={CONTENT}>
        {rows.getVirtualItems().map(({ key, index }) => (
          <div
            key={key}
            ref={isPainted ? rows.measureElement : undefined}
            data-index={index}
            style={isPainted ? CELL : undefined}
          >
            {render(entries[index]!)}
          </div>
        ))}
      </div>
    </div>
  )
}
