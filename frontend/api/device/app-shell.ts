// A phone has the whole app installed already.

export function keepAppShell(): void {}

export function recoverFromDownload(): void {}
