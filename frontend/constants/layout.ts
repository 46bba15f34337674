export const GUTTER = 18
export const GAP = 12
export const ROW_HEIGHT = 57
export const TOUCH_TARGET = 44
export const RADIUS = 10
export const COLUMN_WIDTH = 640
/** Lets a list's last row scroll clear of the round add button. */
export const ADD_BUTTON_CLEARANCE = 96
/** A tap this soon after another, and this near to it, is its second half. */
export const DOUBLE_TAP_MS = 400
export const DOUBLE_TAP_REACH = 32
