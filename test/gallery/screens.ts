import {screens as linkTable} from '../../src/navigations/paths';

/** Things of the demo market that links point to. `demoIds.ts` finds them. */
// prettier-ignore
export const demoThings = [
  'product', 'variant', 'store', 'address', 'customer', 'draftAd', 'originCode',
  'newOrder', 'acceptedOrder', 'shippedOrder', 'deliveredOrder', 'deliveredProduct', 'refundedOrder',
  'unpaidCheckout', 'placedCheckout', 'waitingReturn', 'disputedReturn', 'refundedReturn',
  'previewedImport', 'finishedImport', 'course', 'lesson', 'group', 'post',
  'liveNow', 'liveLater', 'liveOver', 'buyer', 'handoff', 'newStatement', 'mappedStatement',
] as const;
export type DemoIds = Record<(typeof demoThings)[number], string>;

export type Visitor = 'guest' | 'buyer' | 'member' | 'seller' | 'applicant' | 'operator';

/** One way in which a screen is seen. */
interface View {
  /** The buyer by default. A seller's link is opened by the pottery, the console by the operator. */
  as?: Visitor;
  /** `{thing}` stands for one of `demoThings`. */
  params?: Record<string, string>;
  /** What to press, in turn, to open a sheet or a menu: a text's key, or words of the demo data. */
  press?: string[];
  /** In a market with no carrier or gateway, where the new order and the waiting return were accepted. */
  unconnected?: boolean;
}

/** A screen's usual view, and its other views by name. */
type Entry = View & {views?: Record<string, View>};

const id = (thing: keyof DemoIds) => ({params: {id: `{${thing}}`}});
const pressing = (...press: string[]) => ({press});

/** Every screen of the app's link table. Another view inherits the usual one's visitor and params. */
export const appScreens: Record<string, Entry> = {
  Home: {
    views: {
      member: {as: 'member'},
      drawer: pressing('common.openMenu'),
      menu: pressing('common.more'),
    },
  },
  Search: {
    views: {
      results: {params: {q: 'gom'}},
      corrected: {params: {q: 'mua traf', sort: 'priceAsc'}},
      nothing: {params: {q: 'xyzzy'}},
      filters: pressing('catalogue.search.filter'),
      sort: pressing('catalogue.search.sort'),
    },
  },
  Live: {},
  Orders: {},
  Profile: {
    views: {
      name: pressing('profile.editName'),
      payment: pressing('profile.payment'),
      contact: pressing('profile.contact.title'),
      signOut: pressing('profile.signOut'),
    },
  },
  SignIn: {as: 'guest', views: {terms: pressing('policies.terms.title')}},
  ProviderReturn: {as: 'guest'},
  NotificationSettings: {views: {email: pressing('notifications.email.title')}},
  Security: {views: {export: pressing('security.export.title')}},
  Devices: {},
  DeleteAccount: {},
  Product: {...id('product'), views: {member: {as: 'member'}, own: {as: 'seller'}}},
  Factory: id('store'),
  Cart: {as: 'member'},
  Checkout: {
    params: {lines: '{variant}_2'},
    views: {addresses: pressing('Khách mua hàng'), unconnected: {unconnected: true}},
  },
  Pay: {params: {checkoutId: '{unpaidCheckout}'}},
  OrderPlaced: {params: {checkoutId: '{placedCheckout}'}},
  Order: {
    ...id('shippedOrder'),
    views: {
      delivered: id('deliveredOrder'),
      refunded: id('refundedOrder'),
      cancel: {...id('newOrder'), ...pressing('orders.cancel.action')},
    },
  },
  BankAccount: {},
  Membership: {views: {member: {as: 'member'}, join: pressing('membership.buy')}},
  MemberDeals: {},
  Referrals: {as: 'member', views: {invite: pressing('referrals.share')}},
  Notifications: {},
  Support: {views: {waiting: {as: 'member'}}},
  SupportCall: {},
  Addresses: {},
  AddressForm: {...id('address'), views: {provinces: pressing('addresses.province')}},
  ReturnRequest: {params: {orderId: '{deliveredOrder}'}},
  Returns: {},
  Return: {
    ...id('disputedReturn'),
    views: {
      refunded: id('refundedReturn'),
      counter: {...id('waitingReturn'), unconnected: true},
      withdraw: {...id('waitingReturn'), ...pressing('returns.actions.withdraw.label')},
    },
  },
  Review: {params: {orderId: '{deliveredOrder}', productId: '{deliveredProduct}'}},
  ProductReviews: id('product'),
  FactoryReviews: id('store'),
  Scan: {},
  Origin: {params: {code: '{originCode}'}, views: {unknown: {params: {code: 'AAAABBBBCCCC'}}}},
  Learn: {},
  Course: id('course'),
  Lesson: {params: {courseId: '{course}', id: '{lesson}'}},
  Community: {},
  Group: id('group'),
  PostForm: {params: {groupId: '{group}'}},
  Post: {...id('post'), views: {report: pressing('community.post.options', 'reports.titles.post')}},
  Blocked: {},
  SupportRequests: {as: 'seller'},
  SupportForm: {},
  LiveRoom: {
    ...id('liveNow'),
    views: {products: pressing('live.pins'), later: id('liveLater'), over: id('liveOver')},
  },

  Overview: {
    views: {drawer: pressing('common.openMenu'), fee: pressing('overview.fee.title')},
  },
  SellerProducts: {views: {applicant: {as: 'applicant'}}},
  SellerOrders: {views: {accepted: {params: {tab: 'confirmed'}}}},
  GoLive: {views: {applicant: {as: 'applicant'}, pins: pressing('goLive.pins.choose')}},
  Customers: {},
  Store: {views: {applicant: {as: 'applicant'}}},
  StoreSetup: {views: {first: {as: 'buyer'}}},
  ProductForm: {...id('product'), views: {new: {params: {}}}},
  Import: {},
  ImportRun: {...id('previewedImport'), views: {done: id('finishedImport')}},
  ImportProblems: id('previewedImport'),
  Stock: {},
  StockHistory: {...id('variant'), views: {change: pressing('stock.change')}},
  SellerOrder: {
    ...id('newOrder'),
    views: {
      accepted: id('acceptedOrder'),
      decline: pressing('sellerOrders.decline'),
      counter: {unconnected: true},
      handIn: {unconnected: true, ...pressing('counter.enterShort')},
    },
  },
  Customer: id('customer'),
  Ads: {},
  AdForm: {...id('draftAd'), views: {products: pressing('ads.product')}},
  Payouts: {views: {statement: pressing('payouts.statement.title')}},
  SellerReturns: {},
  SellerReturn: {
    ...id('waitingReturn'),
    views: {reject: pressing('returns.actions.reject.label')},
  },
  ReturnRates: {},
  SellerReviews: {views: {reply: pressing('reviews.reply.action')}},
  MyLives: {},
  Studio: {
    ...id('liveNow'),
    views: {settings: pressing('goLive.settings'), results: id('liveOver')},
  },
};

/** Every page of the console's sidebar. `under` is the rest of the address. */
const under = (rest: string) => ({params: {under: rest}});
export const consolePages: Record<string, Entry> = {
  today: {views: {signIn: {as: 'guest'}, unconnected: {unconnected: true}}},
  find: {views: {user: under('user/{buyer}'), order: under('order/{refundedOrder}')}},
  stores: {views: {all: under('all'), approve: pressing('console:stores.approve.action')}},
  support: {views: {thread: under('open/{handoff}')}},
  payouts: {views: {paid: under('paid')}},
  refunds: {},
  cases: {views: {resolve: pressing('console:cases.resolve')}},
  disputes: {views: {one: under('open/{disputedReturn}')}},
  reports: {views: {takeDown: pressing('console:reports.taken_down.action')}},
  'support-requests': {},
  bank: {
    views: {
      columns: under('statements/{newStatement}'),
      preview: under('statements/{mappedStatement}'),
      awaited: under('awaited'),
      hours: {...under('hours'), unconnected: true},
    },
  },
  shipping: {views: {statuses: under('statuses'), cash: under('cash'), words: under('words')}},
  lives: {},
  courses: {views: {course: under('{course}'), lesson: under('{course}/{lesson}')}},
  memberships: {views: {plans: under('plans'), record: under('record')}},
  'audit-log': {},
};

type Links = Record<string, string | {path?: string; screens?: Links}>;

function patternsIn(links: Links): [string, string][] {
  return Object.entries(links).flatMap(([name, link]) =>
    typeof link === 'string'
      ? [[name, link]]
      : link.screens
        ? patternsIn(link.screens)
        : [[name, link.path!]],
  );
}

/** `products/:id` and the like, by screen. */
export const appPatterns = Object.fromEntries(patternsIn(linkTable as Links));

export interface Scene {
  site: 'app' | 'console';
  screen: string;
  /** `Product`, or `Product.member` for another view. */
  name: string;
  as: Visitor;
  press: string[];
  unconnected: boolean;
  /** What follows `/app/` or `/console/`. */
  link(ids: DemoIds): string;
}

function appLink(screen: string, params: Record<string, string>) {
  const query = new URLSearchParams(params);
  const path = appPatterns[screen].replace(/\/:(\w+)\??/g, (_, name) => {
    query.delete(name);
    return name in params ? `/${params[name]}` : '';
  });
  return query.size > 0 ? `${path}?${query}` : path;
}

function scenesOf(site: Scene['site'], screen: string, {views, ...usual}: Entry): Scene[] {
  const selling = /^(seller|payouts)\b/.test(appPatterns[screen]);
  const visitor = site === 'console' ? 'operator' : selling ? 'seller' : 'buyer';
  return Object.entries({'': {}, ...views}).map(([view, own]) => {
    const {as = visitor, params = {}, press = [], unconnected = false} = {...usual, ...own};
    const name = [site === 'console' && site, screen, view].filter(Boolean).join('.');
    const link = (ids: DemoIds) => {
      const filled = Object.fromEntries(
        Object.entries(params).map(([param, text]) => [
          param,
          text.replace(/{(\w+)}/g, (_, thing) => ids[thing]),
        ]),
      );
      return site === 'app'
        ? appLink(screen, filled)
        : ['#', screen, ...Object.values(filled)].join('/');
    };
    return {site, screen, name, as, press, unconnected, link};
  });
}

export const scenes: Scene[] = [
  ...Object.entries(appScreens).flatMap(([screen, entry]) => scenesOf('app', screen, entry)),
  ...Object.entries(consolePages).flatMap(([page, entry]) => scenesOf('console', page, entry)),
];

/** Throws unless the entries and the screens that exist are the same. */
export function expectEntriesFor(existing: string[], entries: Record<string, Entry>) {
  const missing = existing.filter(name => !(name in entries)).map(name => `add ${name}`);
  const stale = Object.keys(entries)
    .filter(name => !existing.includes(name))
    .map(name => `remove ${name}`);
  if (missing.length + stale.length > 0) {
    throw new Error(`In test/gallery/screens.ts, ${[...missing, ...stale].join(', ')}.`);
  }
}
