import { expect, type Locator, type Page } from '@playwright/test';

/** The Chat screen, by the roles and labels that a user meets. */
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

  /** Opens an empty chat from the chat list. */
  async openNew() {
    await this.getButton('New chat').click();
    await this.page.getByText('What are you working on?').waitFor();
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
