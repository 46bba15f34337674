import type { Role } from "@wishlist/contract"
import type { Question } from "@/api/overlays"

// No question here may vary with what givers did, since an owner reads them.

const LAST_IN_GROUP =
  "A group in which no other owner or keeper is left loses the list, with what was reserved through it."

function warning(
  title: string,
  confirmLabel: string,
  ...paragraphs: string[]
): Question {
  return {
    title,
    message: paragraphs.join("\n\n"),
    confirmLabel,
    isDanger: true,
  }
}

export function aboutDeleting(title: string): Question {
  return warning(
    "Delete this list?",
    "Delete list",
    `“${title}” and its wishes are deleted for everyone. This cannot be undone.`
  )
}

export function aboutLeaving(title: string, role: Role): Question {
  const asGiver = `You lose your reservations and purchases on “${title}”. Your comments stay, as “Former member”. Only the list’s own invite brings you back, not a group.`
  const paragraphs = {
    owner: [
      `This is final. You can never open “${title}” again, not even as a giver, and it is unlinked from your exchanges.`,
      LAST_IN_GROUP,
    ],
    keeper: [asGiver, LAST_IN_GROUP],
    participant: [asGiver],
  }
  return warning("Leave this list?", "Leave list", ...paragraphs[role])
}

export function aboutRemoving(name: string, role: Role): Question {
  const asGiver =
    "They lose this list and anything they may have reserved on it. To come back they need a new invite to this list: a group will not do."
  const paragraphs = {
    owner: [
      "This is final. They can never open this list again, not even as a giver, and it is unlinked from their exchanges.",
      LAST_IN_GROUP,
    ],
    keeper: [asGiver, LAST_IN_GROUP],
    participant: [asGiver],
  }
  return warning(`Remove ${name}?`, "Remove", ...paragraphs[role])
}

export function aboutPromoting(
  name: string,
  role: "owner" | "keeper"
): Question {
  const messages = {
    owner:
      "The list becomes theirs too. They edit and share it, and no longer see what givers do. Anything they may have reserved on it is released.\n\nThis is final: they can never be a giver on this list again.",
    keeper:
      "They edit and share this list as you do. They still see what is reserved, and can give.",
  }
  return {
    title: `Make ${name} a co-${role}?`,
    message: messages[role],
    confirmLabel: `Make co-${role}`,
  }
}

export function aboutUnsharing(group: string): Question {
  return warning(
    `Stop sharing with ${group}?`,
    "Stop sharing",
    "Those who have this list only through the group lose it, and anything they may have reserved on it."
  )
}

export function keptListWarning(forName: string): string {
  return `Whoever joins sees what is reserved, ${forName} included.`
}

export function aboutLeavingGroup(group: string): Question {
  return warning(
    `Leave ${group}?`,
    "Leave group",
    "You lose the lists that you have only through this group, and your reservations and purchases on them.",
    "Its members lose your lists in the same way, unless another owner or keeper stays in the group."
  )
}

export function aboutRemovingFromGroup(name: string): Question {
  return warning(
    `Remove ${name}?`,
    "Remove",
    "They lose the lists that they have only through this group, and anything they may have reserved on them. To come back, they need a new invite.",
    "The group loses their lists in the same way, unless another owner or keeper stays in it."
  )
}

export function aboutDeletingGroup(group: string): Question {
  return warning(
    `Delete ${group}?`,
    "Delete group",
    "Everyone keeps the lists that they have now, and what they reserved. The group’s invites end. This cannot be undone."
  )
}
