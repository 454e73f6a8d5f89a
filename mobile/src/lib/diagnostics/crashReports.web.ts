/** The web build reports nothing: a link's visitor talks to this server alone. */
export function startCrashReports(): void {}
