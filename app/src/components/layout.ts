import { StyleSheet } from 'react-native';
import { cardShadow, colors, corners, space } from '../theme';

/** The few arrangements that most screens are made of. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  /** Two ends of a line. The second drops below when large text leaves it no room. */
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  /** One of several that share a wrapping line. */
  chip: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  stack: { gap: space.sm },
  tightStack: { gap: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  card: {
    backgroundColor: colors.surface,
    borderRadius: corners.card,
    boxShadow: cardShadow,
    padding: space.md,
  },
});
