/** Something that the operator has to put right. Printed as one line, with no stack. */
export class SetupError extends Error {}
