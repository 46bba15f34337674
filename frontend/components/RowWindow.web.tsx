import { useVirtualizer } from "@tanstack/react-virtual"
import {
  useCallback,
  useDeferredValue,
  useRef,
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

/** The web's FlatList draws all of its cells again for each new one, which a slow phone cannot keep up with. */
export function RowWindow<Entry extends { id: string }>({
  entries,
  render,
}: RowWindowProps<Entry>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null)
  // eslint-disable-next-line react-hooks/incompatible-library -- The React Compiler is not in use.
  const rows = useVirtualizer({
    count: entries.length,
    getItemKey: useCallback((index: number) => entries[index]!.id, [entries]),
    getScrollElement: () => scroller.current,
    estimateSize: () => USUAL_HEIGHT,
    // What is in view is painted first.
    overscan: useDeferredValue(SPARE_ROWS, 0),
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
            ref={rows.measureElement}
            data-index={index}
            style={CELL}
          >
            {render(entries[index]!)}
          </div>
        ))}
      </div>
    </div>
  )
}
