import type { Page, Route } from '@playwright/test';
import { createApiClient, sendRequest } from '../../dev/api/client';
import type { Partner } from '../../dev/api/partner';
import type { Schemas } from '@/lib/api/types';

const API_URL_KEY = 'daymark.preview.apiUrl';
const TOKENS_KEY = 'daymark.preview.tokens';
const PREPARATION_PATH = '/e2e-storage';

const INTERNAL_ERROR: Schemas['Problem'] = { title: 'Internal', status: 500, code: 'internal', detail: 'test fault' };

type TabName = 'Home' | 'Offerings' | 'Scan' | 'Bookings' | 'Chats';

/** A path such as `/bookings`, matched exactly and without the query, or a pattern for the path. */
type PathMatcher = string | RegExp;
type RestoreRequests = () => Promise<void>;

/** The browser preview in one page, connected to the test's backend. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Opens the app signed out, or signed in as `partner` with tokens of its own. Both survive a reload. */
  async open(partner?: Partner): Promise<void> {
    const storage: Record<string, string> = { [API_URL_KEY]: this.apiUrl };
    if (partner) {
      const tokens = await createApiClient(this.apiUrl).post('/auth/login', { body: partner.credentials });
      storage[TOKENS_KEY] = JSON.stringify(tokens);
    }
    // An empty page of the same origin writes once; an init script would undo a sign-out at each reload.
    await this.page.route(PREPARATION_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await this.page.goto(PREPARATION_PATH);
    await this.page.evaluate((items) => Object.assign(localStorage, items), storage);
    await this.page.goto('/');
    await this.page.locator('#root > *').first().waitFor();
  }

  async openTab(name: TabName): Promise<void> {
    await this.page
      .getByRole('tab', { name: new RegExp(`^${name}`) })
      .last()
      .click();
  }

  /** Builds the server's place index, which on a busy machine takes longer than the app waits for a search. */
  async loadPlaces(): Promise<void> {
    await sendRequest('post', new URL('/dev/places/load', this.apiUrl));
  }

  async setOffline(isOffline = true): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Leaves matching requests unanswered, which shows a loading state. The result lets them through. */
  async holdRequests(path: PathMatcher): Promise<RestoreRequests> {
    const heldRoutes: Route[] = [];
    const stopIntercepting = await this.interceptRequests(path, (route) => void heldRoutes.push(route));
    return async () => {
      await Promise.all(heldRoutes.splice(0).map((route) => route.continue()));
      await stopIntercepting();
    };
  }

  /** Answers matching requests with `problem`, by default a 500. The result ends that. */
  failRequests(path: PathMatcher, problem = INTERNAL_ERROR): Promise<RestoreRequests> {
    const headers = { 'Access-Control-Allow-Origin': '*', 'Content-Type': 'application/problem+json' };
    return this.interceptRequests(path, (route) => route.fulfill({ status: problem.status, headers, json: problem }));
  }

  /** Fails matching requests before they reach the server. The result ends that. */
  abortRequests(path: PathMatcher): Promise<RestoreRequests> {
    return this.interceptRequests(path, (route) => route.abort('internetdisconnected'));
  }

  /** Lets the server process matching requests, then drops each response. The result ends that. */
  dropResponses(path: PathMatcher): Promise<RestoreRequests> {
    return this.interceptRequests(path, async (route) => {
      await route.fetch();
      await route.abort('timedout');
    });
  }

  private async interceptRequests(path: PathMatcher, handle: (route: Route) => unknown): Promise<RestoreRequests> {
    const isMatch = ({ origin, pathname }: URL): boolean =>
      origin === this.apiUrl && (typeof path === 'string' ? pathname === path : path.test(pathname));
    await this.page.route(isMatch, handle);
    return () => this.page.unroute(isMatch, handle);
  }
}
