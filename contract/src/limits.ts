const MEGABYTE = 1024 * 1024

/** Lengths count Unicode code points, as PostgreSQL's char_length does. */
export const LIMITS = {
  displayName: 40,
  listTitle: 80,
  itemTitle: 120,
  exchangeName: 80,
  groupName: 80,
  note: 1000,
  message: 1000,
  url: 2000,
  price: 100_000,
  quantity: 20,

  listsPerOwner: 200,
  wishesPerList: 1000,
  /** Counted apart, so that suggestions never use up the owner's share. */
  suggestionsPerAuthor: 1000,
  holdersPerList: 4,
  /** Not counting those who are there through a group. */
  membersPerList: 2000,
  groupsPerList: 10,
  groupsPerFounder: 50,
  membersPerGroup: 500,
  listsPerGroup: 300,
  invitesPerTarget: 50,
  inviteDays: 730,
  exchangesPerOrganizer: 100,
  membersPerExchange: 1000,
  membersForDraw: 3,
  exclusions: 150_000,

  messagePage: 50,
  history: 50,
  inbox: 100,

  bodyBytes: MEGABYTE / 8,
  manyItemsBytes: 8 * MEGABYTE,
  exclusionBytes: 16 * MEGABYTE,
  imageBytes: 20 * MEGABYTE,
  photoBytesPerAccount: 100 * MEGABYTE,
  imagePixels: 52_000_000,
  /** The longer side of a stored image. */
  imageSide: 1280,

  frameBytes: 1024,
  socketsPerAccount: 20,
  subscriptionsPerSocket: 100,
} as const
