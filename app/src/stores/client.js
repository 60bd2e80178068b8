/** The register's engine. `openApp` fills it in before any screen is drawn, so use it inside functions only. */
export const client = {};
