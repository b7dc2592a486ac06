import type {suggestions as vi} from '../vi/suggestions';

export const suggestions: typeof vi = {
  title: 'Suggested for you',
  similar: 'Similar products',
  reasons: {
    ordered: 'Since you bought',
    carted: 'Since you added',
    viewed: 'Since you viewed',
    sameFactory: 'Same factory as',
    sameCategory: 'Same category as',
    popular: 'Best seller in',
    newFactory: 'New factory',
    newest: 'New arrival',
  },
  details: {popular: 'Its category', newFactory: 'Just joined us', newest: 'Listed lately'},
  consent: {
    title: 'Suggestions based on what you view?',
    hint: 'We would remember the products you open for 90 days. You can turn it off in Profile.',
    yes: 'Allow',
    no: 'No thanks',
  },
  personal: 'Personal suggestions',
  personalHint: 'Uses what you buy or add to the cart, and keeps recent searches',
  views: 'Use what I view too',
  viewsHint: 'Kept for 90 days, and deleted when you turn this off',
  clear: 'Clear history',
  clearHint: 'Start your suggestions afresh',
  clearMessage:
    'What you viewed and searched for will be deleted. Your past orders and your cart stay, but no longer shape suggestions.',
  clearConfirm: 'Clear',
  cleared: 'History cleared',
  recent: 'Recent searches',
  clearRecent: 'Clear all',
  factories: 'Factories',
};
