import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from './account';

/** Starts the app as `account` and opens an empty chat. */
export async function openNewChat(page: Page, account: Account): Promise<ChatPage> {
  await account.openApp(page);
  const chat = new ChatPage(page);
  await chat.getButton('New chat').click();
  await page.getByText('What are you working on?').waitFor();
  return chat;
}

/** The page object of the Chat screen. */
export class ChatPage {
  readonly field: Locator;
  readonly questions: Locator;
  readonly answers: Locator;
  readonly lastQuestion: Locator;
  readonly lastAnswer: Locator;

  constructor(private readonly page: Page) {
    this.field = page.getByRole('textbox', { name: 'Message' });
    this.questions = page.getByTestId('question');
    this.answers = page.getByTestId('answer');
    this.lastQuestion = this.questions.last();
    this.lastAnswer = this.answers.last();
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Opens the chat whose row in the chat list contains `title`. */
  async open(title: string) {
    await this.page.getByRole('button', { name: title }).click();
    await this.lastAnswer.waitFor();
  }

  async selectMode(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async send(text: string) {
    await this.field.fill(text);
    await this.getButton('Send').click();
  }

  /** Waits until the answer to the question that was just sent has ended. */
  async waitForAnswer() {
    await this.lastAnswer.waitFor();
    await expect(this.page.getByRole('button', { name: /^(Sending|Stop)$/ })).toBeHidden();
  }

  async ask(text: string) {
    await this.send(text);
    await this.waitForAnswer();
  }
}
