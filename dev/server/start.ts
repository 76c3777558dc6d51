import { startFakeServer } from './fake-server'
import { FAKE_SERVER_PORT } from './port'

function printCode(email: string, code: string): void {
  console.log(`Sign-in code for ${email}: ${code}`)
}

// Listens on all interfaces, so that a phone on the same network can connect.
startFakeServer({ port: FAKE_SERVER_PORT }, printCode).then(
  ({ url }) => console.log(`Fake API listening on ${url}`),
  (error: Error) => {
    console.error(`The fake API failed to start: ${error.message}`)
    process.exitCode = 1
  }
)
