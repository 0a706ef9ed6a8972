import { expect } from '@playwright/test';

export interface CapturedEmail {
  recipient: string;
  subject: string;
  body: string;
  code: string | null;
  attachments: string[];
}

export interface CapturedPush {
  recipient: string;
  token: string;
  title: string;
  body: string;
  data: { path: string; category: string };
}

const WAIT_TIMEOUT_MS = 30_000;

async function waitForMatch<Item>(getItems: () => Promise<Item[]>, isMatch: (item: Item) => boolean, message: string) {
  const findItem = async () => (await getItems()).find(isMatch);
  await expect.poll(findItem, { message, timeout: WAIT_TIMEOUT_MS }).toBeDefined();
  return (await findItem())!;
}

export class Inbox {
  private readonly usedCodes = new Set<string | null>([null]);

  constructor(private readonly url: string) {}

  /** Returns the recipient's e-mails, newest first. */
  async getEmails(recipient: string) {
    const emails: CapturedEmail[] = await (await fetch(`${this.url}/emails`)).json();
    return emails.filter((email) => email.recipient === recipient);
  }

  waitForEmail(recipient: string, isMatch: (email: CapturedEmail) => boolean) {
    return waitForMatch(() => this.getEmails(recipient), isMatch, `An e-mail to ${recipient}`);
  }

  /** Returns the pushes to the account whose primary address is `recipient`, newest first. */
  async getPushes(recipient: string) {
    const pushes: CapturedPush[] = await (await fetch(`${this.url}/pushes`)).json();
    return pushes.filter((push) => push.recipient === recipient);
  }

  waitForPush(recipient: string, isMatch: (push: CapturedPush) => boolean = () => true) {
    return waitForMatch(() => this.getPushes(recipient), isMatch, `A push to ${recipient}`);
  }

  /** Returns the newest code that this method has not returned before. */
  async waitForCode(recipient: string) {
    const { code } = await this.waitForEmail(recipient, (email) => !this.usedCodes.has(email.code));
    this.usedCodes.add(code);
    return code!;
  }
}
