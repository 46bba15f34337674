export const FORMER_MEMBER = "Former member"
export const SECRET_GIVER = "Secret giver"
