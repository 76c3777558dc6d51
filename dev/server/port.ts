export const FAKE_SERVER_PORT = 8787
