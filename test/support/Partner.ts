import type {Route} from '../../models/route';
import {signedHeaders} from '../../server/partners/signedHttp';
import {type Args, type CallOptions, Client} from './Client';
import type {Market} from './market';

function partnerOf({path}: Route) {
  return path.split('/').at(-1);
}

/** Posts to a webhook as its partner would. `wrongly` takes the place of what is signed. */
export class Partner extends Client {
  constructor(
    private readonly market: Market,
    private readonly wrongly: {secret?: string; body?: string; secondsAhead?: number} = {},
  ) {
    super(market.url);
  }

  static otherThan(market: Market, route: Route) {
    const {carrier, bank} = market.server.context.webhookSecrets;
    return new Partner(market, {secret: partnerOf(route) === 'bank' ? carrier : bank});
  }

  override send<R extends Route>(route: R, args?: Args<R>, options?: CallOptions) {
    const {webhookSecrets, clock} = this.market.server.context;
    const operation = partnerOf(route);
    const rawBody = String(options?.rawBody ?? JSON.stringify(args));
    const {secret = webhookSecrets[operation], body = rawBody, secondsAhead = 0} = this.wrongly;
    const at = new Date(clock.now().getTime() + secondsAhead * 1000);
    return super.send(route, args, {
      rawBody,
      headers: signedHeaders(secret, at, {operation, body}),
    });
  }
}
