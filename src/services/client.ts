import {refreshRoute, type SignIn, signOutRoute, type User} from '../../models/accounts';
import type {Language} from '../../models/language';
import {Refusal} from '../../models/refusals';
import type {DataServices} from '../device';
import {type Call, callTo} from './calls';
import {ChatLine} from './ChatLine';
import {LiveLine} from './LiveLine';
import {createHttp, type Http, isRefusal, type Outcome, type Request, withHeader} from './http';
import {UnansweredCalls} from './idempotency';
import {Tokens} from './tokens';
import {Turns} from './Turns';

/** The client's view of the Redux store. */
interface SessionHolder {
  user(): User | null;
  language(): Language;
  onUser(user: User): void;
  onSignedOut(how: {expired: boolean}): void;
}

/** Sends calls as whoever is signed in, and keeps that sign-in alive. */
export class ApiClient {
  readonly deviceName: string;
  readonly chatLine = new ChatLine();
  readonly liveLine = new LiveLine();
  readonly cartTurns = new Turns();
  private readonly http: Http;
  private readonly tokens: Tokens;
  private readonly unanswered: UnansweredCalls;
  private renewal?: Promise<Outcome<string>>;
  /** Counts sign-outs, so that a call begun for one user is never finished for another. */
  private visit = 0;

  constructor(
    services: DataServices,
    private readonly session: SessionHolder,
  ) {
    this.deviceName = services.deviceName;
    this.http = createHttp(services.server, session.language);
    this.tokens = new Tokens(services.secrets);
    this.unanswered = new UnansweredCalls(services.storage);
  }

  async send({route, request}: Call, type: 'query' | 'mutation'): Promise<Outcome> {
    if (route.access === 'guest') {
      return this.http(request);
    }
    const {visit} = this;
    // A POST that only reads, as the quote does, must never be given an earlier answer.
    const unsafeToRepeat = type === 'mutation' && ['POST', 'PATCH'].includes(route.method);
    return this.during(visit, () =>
      unsafeToRepeat && !route.upload
        ? this.unanswered.sendOnce(request, keyed => this.sendSignedIn(visit, keyed))
        : this.sendSignedIn(visit, request),
    );
  }

  async socketToken(refused?: string): Promise<string | undefined> {
    return (await this.during(this.visit, () => this.accessTokenOtherThan(refused))).data;
  }

  async signIn(answer: SignIn): Promise<void> {
    const earlier = this.session.user();
    if (earlier && earlier.id !== answer.user.id) {
      await this.forgetUser({expired: false});
    }
    const {visit} = this;
    await this.tokens.keep(answer);
    if (visit === this.visit) {
      this.session.onUser(answer.user);
    }
  }

  /** Works offline too: the server is told, but not waited for. */
  async signOut(): Promise<void> {
    const refreshToken = await this.tokens
      .refreshToken()
      .finally(() => this.forgetUser({expired: false}));
    if (refreshToken) {
      void this.http(callTo(signOutRoute, {refreshToken}).request);
    }
  }

  private async sendSignedIn(visit: number, request: Request): Promise<Outcome> {
    let used: string | undefined;
    const attempt = async (): Promise<Outcome> => {
      const token = await this.during(visit, () => this.accessTokenOtherThan(used));
      used = token.data;
      return token.error
        ? token
        : this.http(withHeader(request, 'Authorization', `Bearer ${used}`));
    };
    const outcome = await attempt();
    return isRefusal(outcome, 401) ? attempt() : outcome;
  }

  private async accessTokenOtherThan(refused?: string): Promise<Outcome<string>> {
    const token = this.tokens.accessToken();
    if (token && token !== refused) {
      return {data: token};
    }
    if (!this.renewal) {
      const {visit} = this;
      this.renewal = this.renew(visit).finally(() => {
        if (visit === this.visit) {
          this.renewal = undefined;
        }
      });
    }
    return this.renewal;
  }

  private async renew(visit: number): Promise<Outcome<string>> {
    const refreshToken = await this.tokens.refreshToken();
    const outcome = refreshToken
      ? await this.http<SignIn>(callTo(refreshRoute, {refreshToken}).request)
      : this.signedOut();
    if (visit !== this.visit) {
      return this.signedOut();
    }
    if (isRefusal(outcome, 400, 401)) {
      await this.forgetUser({expired: true});
    }
    if (outcome.error) {
      return outcome;
    }
    await this.signIn(outcome.data);
    return {data: outcome.data.accessToken};
  }

  private async during<Data>(
    visit: number,
    work: () => Promise<Outcome<Data>>,
  ): Promise<Outcome<Data>> {
    const lasts = (): boolean => visit === this.visit && this.session.user() !== null;
    const outcome = lasts() ? await work() : undefined;
    return outcome && lasts() ? outcome : this.signedOut();
  }

  private async forgetUser(how: {expired: boolean}): Promise<void> {
    this.visit += 1;
    this.renewal = undefined;
    this.session.onSignedOut(how);
    await Promise.all([this.tokens.forget(), this.unanswered.forget()]);
  }

  private signedOut(): Outcome<never> {
    const refusal = new Refusal('signed_out');
    const body = refusal.bodyIn(this.session.language());
    return {error: {kind: 'refused', status: refusal.status, ...body}};
  }
}
