/** The loopback ports of `npm run dev`. Metro uses its default, 8081. */
export const DEV_PORTS = { api: 8000, issuer: 8001, preview: 5173 }
