/** Maps each value of a Reward's `icon` to a name in the icon font. */
export const REWARD_ICONS = {
  gift: 'gift',
  bookmark: 'bookmark-multiple',
  bag: 'shopping',
  ticket: 'ticket-confirmation',
  book: 'book-open-variant',
  badge: 'medal',
};
