/** A phone's own players need no leave to make sound. */
export function allowSound(): void {}
