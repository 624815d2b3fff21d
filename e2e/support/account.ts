import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext, type Page } from '@playwright/test';

import type { components } from '../../src/api/schema';
import { API_URL } from './addresses';

type Schemas = components['schemas'];

export interface AccountOptions {
  plan?: Schemas['Plan'];
  questionsUsed?: number;
  imagesUsed?: number;
  email?: string;
  password?: string;
  subscriptionStatus?: Schemas['SubscriptionStatus'];
  /** Days until the premium plan's period ends; negative for a period that has ended. */
  remainingDays?: number;
  previewFeatures?: Schemas['FeatureKey'][];
}

/** An account on the real server, for setting up a test's starting state through the API. */
export class Account {
  constructor(
    private readonly request: APIRequestContext,
    readonly session: Schemas['Session']
  ) {}

  /** Creates a guest, or an email account when `options.email` is given. */
  static async create(request: APIRequestContext, options: AccountOptions = {}) {
    const response = await request.post(`${API_URL}/dev/users`, { data: options });
    await expect(response).toBeOK();
    return new Account(request, await response.json());
  }

  async callApi(method: string, path: string, data?: object) {
    const headers = { Authorization: `Bearer ${this.session.token}` };
    const response = await this.request.fetch(API_URL + path, { method, headers, data });
    await expect(response).toBeOK();
    return response;
  }

  async getUsage(): Promise<Schemas['Usage']> {
    return (await this.callApi('GET', '/usage')).json();
  }

  /** Asks `text`, in a new chat unless `chatId` is given, and returns the finished answer. */
  async askQuestion(text: string, mode: Schemas['Mode'] = 'ask', chatId: string = randomUUID()) {
    const question = { id: randomUUID(), mode, text, startsChat: true };
    await this.callApi('POST', `/chats/${chatId}/messages`, question);
    const response = await this.callApi('GET', `/chats/${chatId}/messages`);
    const { items }: Schemas['MessagePage'] = await response.json();
    return items[0]!;
  }

  /** Starts the app in `page`, signed in as this account. */
  async openApp(page: Page) {
    await page.goto('/');
    await page.getByRole('button', { name: 'Continue as guest' }).waitFor();
    await page.evaluate(token => localStorage.setItem('token', token), this.session.token);
    await page.reload();
  }
}
