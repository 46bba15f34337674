import type { Route } from "../route"
import { accountRoutes } from "./account"
import { claimRoutes } from "./claims"
import { exchangeRoutes } from "./exchanges"
import { groupRoutes } from "./groups"
import { imageRoutes } from "./images"
import { inviteRoutes } from "./invites"
import { itemRoutes } from "./items"
import { listRoutes } from "./lists"
import { messageRoutes } from "./messages"
import { signInRoutes } from "./sign-in"

export const ROUTES: Route[] = [
  ...signInRoutes,
  ...accountRoutes,
  ...listRoutes,
  ...itemRoutes,
  ...imageRoutes,
  ...claimRoutes,
  ...messageRoutes,
  ...groupRoutes,
  ...inviteRoutes,
  ...exchangeRoutes,
]
