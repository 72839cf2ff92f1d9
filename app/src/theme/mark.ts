/** The BidTayaar mark on a 96-unit square: a shop's awning over a tick. The icon and splash are drawn from it too. */
export const MARK = {
  awning:
    'M28 20h40l9 17a7.25 7.25 0 0 1-14.5 0a7.25 7.25 0 0 1-14.5 0a7.25 7.25 0 0 1-14.5 0a7.25 7.25 0 0 1-14.5 0z',
  tick: 'M34 63l10 10l19-19',
  tickWidth: 8,
} as const;
