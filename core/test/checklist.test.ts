import * as fc from 'fast-check';
import {
  addItem,
  answersOf,
  checklistOf,
  deleteItem,
  editedRecords,
  hasContent,
  hasRoomFor,
  itemId,
  moveItem,
  nextStep,
  putItem,
  readRecord,
  renameItem,
  revise,
  sendToChecklist,
  setAnswers,
  setDocumentHeld,
  setItemDone,
} from '../src';
import { edit, lakh, PLAN_ID, planWith, seeded } from './support';

const id = (suffix) => itemId(PLAN_ID, suffix);
const order = (plan) => checklistOf(plan).items.map((item) => item.id.split(':')[1]);

test('a blank plan has nine untouched steps', () => {
  expect(order(planWith())).toEqual([
    'pan',
    'bank',
    'gst',
    'udyam',
    'photos',
    'priceList',
    'terms',
    'register',
    'firstBid',
  ]);
  expect(Object.values(planWith().items).every((item) => item.updatedAt === 0)).toBe(true);
  expect(hasContent(planWith(setAnswers('plan', { createdAt: 5 })))).toBe(false);
  expect(hasContent(planWith(setAnswers('plan', { turnover: 0 })))).toBe(true);
});

test('the document toggles are the only truth for their items', () => {
  const ticked = planWith(setItemDone(id('gst'), true), setDocumentHeld('pan', true));
  expect(answersOf(ticked).plan.docsHeld).toEqual({ pan: true, bank: false, gst: true, udyam: false });
  expect(checklistOf(ticked)).toMatchObject({ percentDone: 22, remaining: { length: 7 } });
  expect(answersOf(edit(ticked, deleteItem(id('gst')))).plan.docsHeld.gst).toBe(true);
});

test('sending restores and lifts an item, and never duplicates or renames it', () => {
  const plan = planWith(
    deleteItem(id('gst')),
    renameItem(id('udyam'), 'Mine'),
    ...['gst', 'gst', 'udyam'].map(sendToChecklist),
  );
  expect(order(plan)).toHaveLength(9);
  expect(checklistOf(plan).items.slice(0, 2)).toMatchObject([{ title: 'Mine' }, { key: 'gst' }]);
  expect(checklistOf(edit(plan, sendToChecklist('cin'), sendToChecklist('cin'))).total).toBe(10);
});

test('a deleted item keeps no text, and an empty list is 0%', () => {
  const plan = planWith(
    addItem('a', 'Secret'),
    ...[...order(planWith()), 'a'].map((suffix) => deleteItem(id(suffix))),
  );
  expect(JSON.stringify(plan)).not.toContain('Secret');
  expect(checklistOf(plan)).toMatchObject({ total: 0, percentDone: 0 });
});

test('the next step passes over a deleted document only while it is not compulsory', () => {
  const plan = planWith(
    setAnswers('plan', { investment: 0, turnover: 0, offering: 'services' }),
    setAnswers('revenue', {}),
    setAnswers('pricing', {
      fixedCostMonthly: 0,
      unitsMonthly: 1,
      variableCostUnit: 100,
      targetMarginPct: 20,
    }),
    setAnswers('effort', { hoursMonthly: 0, hourlyValue: 0 }),
    setDocumentHeld('pan', true),
    setDocumentHeld('bank', true),
    deleteItem(id('gst')),
  );
  expect(nextStep(plan).document).toBe('udyam');
  expect(nextStep(edit(plan, setAnswers('plan', { turnover: lakh(30) }))).document).toBe('gst');
});

test('a list is full at 100 items', () => {
  const plan = planWith(...Array.from({ length: 90 }, (_, index) => addItem(`i${index}`, 'Step')));
  const full = edit(plan, addItem('last', 'Step'));
  expect([hasRoomFor(plan, id('new')), hasRoomFor(full, id('new')), hasRoomFor(full, id('gst'))]).toEqual([
    true,
    false,
    true,
  ]);
});

function expectMove(plan, index, step) {
  const expected = order(plan);
  const move = moveItem(id(expected[index]), step);
  if (expected[index + step])
    [expected[index], expected[index + step]] = [expected[index + step], expected[index]];
  const moved = edit(plan, move);
  expect(order(moved)).toEqual(expected);
  return { moved, writes: move(plan, 0).length };
}

test('swapping the same two items again and again writes one record each time', () => {
  let plan = planWith();
  for (let count = 0; count < 200; count++) {
    const { moved, writes } = expectMove(plan, 2, -1);
    expect(writes).toBe(1);
    plan = moved;
  }
});

test('any run of moves keeps the order, even among items that a merge left tied', () => {
  const tied = ['w', 'x', 'y', 'z'].map((suffix) =>
    putItem(id(suffix), { key: null, title: suffix, done: false, source: 'user', order: 7 }),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(12), fc.constantFrom(-1, 1))), (moves) => {
      const plan = moves.reduce(
        (current, [index, step]) => expectMove(current, index, step).moved,
        planWith(...tied),
      );
      expect(editedRecords(plan).map(readRecord)).toEqual(editedRecords(plan));
    }),
    { ...seeded, numRuns: 200 },
  );
});

test('an edit beats the version it replaces when the clock is behind', () => {
  expect(revise({ updatedAt: 5000 }, {}, 10).updatedAt).toBe(5001);
  expect(revise({ updatedAt: 5000 }, {}, 9000).updatedAt).toBe(9000);
});
