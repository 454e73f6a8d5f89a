// Nothing wakes a closed page.

export function onWake(): void {}
export async function startWaking(): Promise<void> {}
