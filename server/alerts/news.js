import { createHash } from 'node:crypto';
import { countOf } from '../../core/units.js';

const MAX_LENGTHS = { title: 80, body: 2000 };

/** The same text twice is one message, so the command is safe to run again. */
export function sendNews(mailbox, given) {
  const text = { title: given.title.trim(), body: given.body.trim() };
  for (const [part, most] of Object.entries(MAX_LENGTHS)) {
    const { length } = text[part];
    if (length === 0 || length > most) {
      throw new Error(`The ${part} must be 1 to ${most} characters long, and it is ${length}.`);
    }
  }
  const digest = createHash('sha256').update(JSON.stringify(text)).digest('hex');
  const sent = mailbox.send({ key: `news:${digest.slice(0, 16)}`, kind: 'news', ...text });
  return `Sent to ${countOf(sent, 'phone')} that opted in and did not have it yet.`;
}
