import { sampleStorage } from '../dev/bench/samplePlans';
import { expect, test } from './support/fixtures';

async function install(phone, storage) {
  await phone.stored();
  await phone.page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    storage,
  );
  await phone.restart();
}

test('documents are tied to the checklist both ways, and sending one twice leaves nine items', async ({
  guest,
}) => {
  await guest.open('Eligibility');
  await guest.box('documents.pan.name').click();
  await guest.document('gst').getByRole('button').click();
  await guest.tap('documents.send');
  await guest.tap('documents.send');
  await guest.sees('“GST registration” is now at the top of your checklist.');

  await guest.tab('Checklist');
  await guest.sees('8 steps remaining');
  await expect
    .poll(async () => (await guest.steps()).slice(0, 2))
    .toEqual([
      { title: 'GST registration', done: false },
      { title: 'PAN available', done: true },
    ]);
  await guest.box('steps.bank').click();
  await guest.open('Eligibility');
  await expect(guest.box('documents.bank.name')).toBeChecked();
});

test('Undo brings a step back where it was, still ticked', async ({ guest }) => {
  await guest.tab('Checklist');
  await guest.box('steps.photos').click();
  const before = (await guest.steps()).slice(0, 6);
  await guest.stepOptions('Product catalogue photos');
  await guest.tap('common.delete');
  await expect(guest.box('steps.photos')).toHaveCount(0);
  await guest.tap('checklist.undo');
  await expect.poll(async () => (await guest.steps()).slice(0, 6)).toEqual(before);
});

test('refused text stays in its field and never reaches storage', async ({ guest }) => {
  async function expectRefused(field) {
    await field.pressSequentially('ABCDE1234F', { delay: 120 });
    await field.press('Enter');
    await guest.sees('This looks like a PAN or Aadhaar number');
    await expect(field).toHaveValue(/ABCDE1234F/);
    expect(JSON.stringify(await guest.stored())).not.toContain('ABCDE');
  }
  await guest.open('Eligibility');
  await expectRefused(guest.field('turnover'));
  await guest.tab('Checklist');
  await expectRefused(guest.input('checklist.newStep'));
  await guest.stepOptions('PAN available');
  await guest.tap('checklist.edit');
  await expectRefused(guest.input('checklist.stepTitle'));
  await guest.tap('common.cancel');
  await guest.tab('SaveProgress');
  await guest.tap('help.title');
  for (const key of ['help.name', 'help.district', 'help.note']) await expectRefused(guest.input(key));
  await guest.input('help.note').fill('Is ABCDE1234F enough?');
  await guest.tap('common.back');
  await guest.tap('help.title');
  await expect(guest.input('help.note')).toHaveValue('Is *** enough?');
  await guest.openPlans();
  await guest.tap('plans.new');
  await expectRefused(guest.input('plans.name'));
});

test('among 100 items, editing, reordering and scrolling leave each row its own state', async ({
  guest,
  page,
}) => {
  await install(guest, sampleStorage(1, 100));
  await guest.tab('Checklist');
  await guest.sees('A plan can hold up to 100 steps.');
  const rowInSight = () =>
    page.evaluate(() =>
      [280, 295]
        .map((y) => document.elementFromPoint(100, y).closest('[role=checkbox]')?.ariaLabel)
        .find(Boolean),
    );

  const edited = ['First edit', 'Second edit', 'Third edit'];
  for (const title of edited) {
    await guest.scrollSteps(1500);
    await expect.poll(rowInSight).toMatch(/^Step/);
    const old = await rowInSight();
    await guest.control('checkbox', old).click();
    await guest.stepOptions(old);
    const titles = (await guest.steps()).map((step) => step.title);
    await guest.tap('checklist.moveUp');
    await expect
      .poll(async () => (await guest.steps()).map((step) => step.title).join('|'))
      .toContain(`${old}|${titles[titles.indexOf(old) - 1]}|`);
    await guest.tap('checklist.edit');
    await guest.input('checklist.stepTitle').fill(title);
    await guest.tap('common.save');
  }

  await guest.stepOptions(edited[2]);
  const [seen, ticked, selected] = [new Set(), new Set(), new Set()];
  await guest.scrollSteps(-1e5);
  await guest.box('steps.pan').waitFor();
  await expect
    .poll(
      async () => {
        for (const { title, done } of await guest.steps())
          (done ? [seen, ticked] : [seen]).forEach((set) => set.add(title));
        for (const label of await page
          .getByRole('button', { expanded: true })
          .evaluateAll((all) => all.map((each) => each.ariaLabel)))
          selected.add(label);
        await guest.scrollSteps(200);
        return seen.size;
      },
      { intervals: [60], timeout: 60_000 },
    )
    .toBe(100);
  expect([[...ticked], [...selected]]).toEqual([edited, ['Options: Third edit']]);
});

test('at 50 plans no more can be added, until one is deleted', async ({ guest }) => {
  await install(guest, sampleStorage(50, 9));
  await guest.openPlans();
  await guest.sees('You can keep up to 50 plans.');
  await guest.control('button', 'Delete: Client 1').click();
  await guest.tap('common.delete');
  await expect(guest.button('plans.new')).toBeVisible();
});
