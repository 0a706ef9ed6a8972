import { expect } from '@playwright/test';

export interface CapturedEmail {
  recipient: string;
  subject: string;
  body: string;
  code: string | null;
  attachments: string[];
}

export class Inbox {
  private readonly usedCodes = new Set<string | null>([null]);

  constructor(private readonly url: string) {}

  /** Returns the recipient's e-mails, newest first. */
  async getEmails(recipient: string) {
    const emails: CapturedEmail[] = await (await fetch(`${this.url}/emails`)).json();
    return emails.filter((email) => email.recipient === recipient);
  }

  async waitForEmail(recipient: string, isMatch: (email: CapturedEmail) => boolean) {
    const findEmail = async () => (await this.getEmails(recipient)).find(isMatch);
    await expect.poll(findEmail, { message: `An e-mail to ${recipient}`, timeout: 30_000 }).toBeDefined();
    return (await findEmail())!;
  }

  /** Returns the newest code that this method has not returned before. */
  async waitForCode(recipient: string) {
    const { code } = await this.waitForEmail(recipient, (email) => !this.usedCodes.has(email.code));
    this.usedCodes.add(code);
    return code!;
  }
}
