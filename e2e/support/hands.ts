import { expect } from '@playwright/test';

const startingWith = (name) =>
  name instanceof RegExp ? name : new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(?!\\w)`);

/** What a person does in a page, or in one part of it. Controls are found by role and by how their name starts. */
export function handsOn(page, part = page) {
  const control = (name, role = 'button') => part.getByRole(role, { name: startingWith(name) });
  const field = (label) => part.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible'));
  const text = (words) => part.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });

  return {
    page,
    control,
    field,
    text,
    tap: (name) => control(name).click(),
    tab: (name) => control(name, 'tab').click(),
    choose: (name) => control(name, 'radio').click(),
    tick: (name) => control(name, 'checkbox').click(),
    seesNo: (words) => expect(text(words)).toHaveCount(0),

    async sees(...all) {
      for (const words of all) await expect(text(words).first()).toBeVisible();
    },
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    async attach(button, ...files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control(button).click()]);
      await chooser.setFiles(files.map(({ name, bytes }) => ({ name, buffer: Buffer.from(bytes) })));
    },

    get sheet() {
      return handsOn(page, page.getByRole('dialog'));
    },
    get sidebar() {
      return handsOn(page, page.getByRole('navigation'));
    },
    get main() {
      return handsOn(page, page.getByRole('main'));
    },
  };
}
