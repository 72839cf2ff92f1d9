import { ApiError } from '@bidtayaar/app/src/api/errors';
import { livePlans, pendingChanges } from '@bidtayaar/app/src/store/state';
import {
  addItem,
  checklistOf,
  deleteItem,
  editedRecords,
  LANGUAGES,
  moveItem,
  planIdOf,
  recordKey,
  renameItem,
  sendToChecklist,
  setAnswers,
  setItemDone,
} from '@bidtayaar/core';
import { newEmail, realServer } from '@bidtayaar/server/test/harness';
import * as fc from 'fast-check';
import { newPhone } from './phones';

const server = realServer();
const YEAR = 365 * 86_400_000;
const CLOCK_ERRORS = [
  [0, YEAR, -YEAR],
  [0, 0, 0],
  [0, 3, -3],
];
const STEPS = 150;

const recordsOn = (phone) =>
  new Map(
    Object.values(phone.state.plans)
      .flatMap(editedRecords)
      .map((record) => [recordKey(record), record]),
  );
const seenOn = (phone) => ({
  profile: phone.state.profile,
  plans: livePlans(phone.state.plans).map((plan) => ({ ...plan, items: checklistOf(plan).items })),
});

test.each(Array.from({ length: 18 }, (_, index) => index + 1))(
  'three phones with wrong clocks and a bad network converge: seed %d',
  async (seed) => {
    const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 40 * STEPS });
    const pick = (options) => options[rolls.pop() % options.length];
    let [step, ids] = [0, 0];
    const newId = () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;

    const email = newEmail();
    const phones = [];
    for (const error of CLOCK_ERRORS[seed % 3]) {
      // A slow clock, so that stamps often tie.
      const phone = await newPhone(server, { newId, now: () => 2 * YEAR + error + Math.floor(step / 4) });
      await phone.signIn(email);
      phones.push(phone);
    }

    const newestEdit = new Map();
    const everDeleted = new Set();
    const delayedRequests = [];

    function edit(phone) {
      const { app } = phone;
      const plans = livePlans(phone.state.plans);
      const plan = pick(plans);
      const before = recordsOn(phone);
      const action = plan ? pick(['create', 'delete', 'language', ...Array(12).fill('edit')]) : 'create';
      if (action === 'create' && plans.length < 2) app.createPlan(`Plan ${step}`);
      if (action === 'language') app.setLanguage(pick(LANGUAGES));
      if (action === 'delete' && seed % 2 === 0) {
        everDeleted.add(plan.id);
        app.deletePlan(plan.id);
      }
      if (action === 'edit') {
        const id = pick(checklistOf(plan).items)?.id;
        const rename = setAnswers('plan', { name: `Name ${step}` });
        const edits = [
          rename,
          rename,
          setAnswers('pricing', { unitsMonthly: step + 1 }),
          addItem(newId(), `Step ${step}`),
          renameItem(id, `Title ${step}`),
          setItemDone(id, step % 2 === 0),
          deleteItem(id),
          moveItem(id, pick([-1, 1])),
          sendToChecklist(pick(['gst', 'cin'])),
        ];
        app.editPlan(pick(edits), plan.id);
      }
      for (const [key, record] of recordsOn(phone)) {
        if (record === before.get(key)) continue;
        expect(record.updatedAt).toBeGreaterThan(before.get(key)?.updatedAt ?? 0);
        const rivals = newestEdit.get(key) ?? [];
        const lead = record.updatedAt - (rivals[0]?.updatedAt ?? 0);
        if (lead >= 0) newestEdit.set(key, lead > 0 ? [record] : [...rivals, record]);
      }
    }

    async function badNetwork(phone, call) {
      const fate = pick(['arrives', 'arrives', 'arrives', 'lost', 'replyLost', 'delayed', 'replyLate']);
      if (fate === 'delayed') delayedRequests.push(call);
      if (fate === 'lost' || fate === 'delayed') throw new ApiError('offline');
      const reply = await call();
      if (fate === 'replyLost') throw new ApiError('offline');
      if (fate === 'replyLate') {
        const other = pick(phones.filter((each) => each !== phone));
        edit(phone);
        edit(other);
        await other.sync();
      }
      return reply;
    }

    for (; step < STEPS; step++) {
      const phone = pick(phones);
      const event = pick([...Array(6).fill('edit'), 'sync', 'sync', 'restart', 'deliver']);
      if (event === 'edit') edit(phone);
      if (event === 'restart') await phone.restart();
      if (event === 'deliver') await delayedRequests.pop()?.();
      if (event === 'sync') {
        phone.onCall = (call) => badNetwork(phone, call);
        await phone.sync();
        phone.onCall = null;
        expect(phone.syncStatus().error?.message ?? 'offline').toBe('offline');
      }
    }

    for (const phone of [...phones, ...phones, ...phones]) await phone.sync();
    const fresh = await newPhone(server);
    await fresh.signIn(email);
    for (const phone of phones) {
      await phone.restart();
      expect(pendingChanges(phone.state)).toBe(0);
      expect(seenOn(phone)).toEqual(seenOn(fresh));
    }

    // Each edit is stamped above what it replaced, so if the newest stands, none lost to such a value.
    const final = recordsOn(fresh);
    for (const [key, rivals] of newestEdit) {
      const [{ kind, updatedAt }] = rivals;
      // A deleted plan takes its children with it, and later work on a child may restamp it.
      if (!everDeleted.has(planIdOf(rivals[0]))) expect(rivals).toContainEqual(final.get(key));
      else if (kind === 'plan') expect(final.get(key).updatedAt).toBeGreaterThanOrEqual(updatedAt);
    }
  },
);
