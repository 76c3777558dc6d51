import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

import { listenOnLoopback, LOOPBACK_HOST } from './loopback'

export interface SmtpInbox {
  url: string
  /** Returns the last message to `email`, with its headers. */
  readMessage(email: string): string
  readCode(email: string): string
  stop(): Promise<void>
}

/** Starts an SMTP server on loopback that keeps each recipient's last message. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const messagesByRecipient = new Map<string, string>()
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const message = await text(stream)
      for (const { address } of envelope.rcptTo)
        messagesByRecipient.set(address, message)
      callback()
    }
  })
  const port = await listenOnLoopback(smtpServer.server)

  function readMessage(email: string): string {
    const message = messagesByRecipient.get(email.trim().toLowerCase())
    if (!message) throw new Error(`No message was sent to email ${email}`)
    return message
  }

  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    readMessage,
    readCode(email) {
      const code = readMessage(email).match(/code is (\d+)/)?.[1]
      if (!code) throw new Error(`The message to email ${email} has no code`)
      return code
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve))
  }
}
