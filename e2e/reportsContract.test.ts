import { readFile } from 'node:fs/promises';
import { plusDays, plusMonths } from '@companion/core/reports/calendar';
import { STATUS_CHANGED } from '@companion/core/reports/notices';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import { eq } from 'drizzle-orm';
import { extractText } from 'unpdf';
import { users } from '../server/src/records/tables';
import { decide, submit } from '../server/src/reports/testing/requests';
import { FIXED_MORNING } from '../server/src/testing/testClock';
import { goOffline, goOnline, openTab } from './support/navigation';
import {
  button,
  expect,
  field,
  MEMBER,
  readVault,
  reportsOf,
  startReport,
  test,
  text,
  trail,
} from './support/reports';

test('a member with 40 days left is reminded, renews offline and learns the new end from the order', async ({
  server,
  openPhone,
  signIn,
}) => {
  server.clock.set(FIXED_MORNING);
  const contractEnd = plusDays(kyivDate(server.clock.now()), 40);
  const start = plusDays(contractEnd, 1);
  const newEnd = plusMonths(start, 24);
  await server.db.update(users).set({ contractEnd }).where(eq(users.email, MEMBER));
  const phone = await openPhone({ language: 'uk' });
  const desk = await openPhone({ language: 'uk', viewport: { width: 1366, height: 768 } });
  await Promise.all([signIn(phone, MEMBER), signIn(desk, 'reviewer@example.org')]);

  await expect(text(phone, 'Залишилося 40 днів')).toBeVisible();
  await expect.poll(() => readVault(phone)).toContain('combat-24');
  await goOffline(phone);
  await button(phone, 'Продовжити контракт').click();
  await expect(field(phone, 'Бажана дата початку')).toHaveValue(start);
  await phone.getByRole('radio', { name: /Бойовий/ }).click();
  await button(phone, 'Продовжити').click();
  await field(phone, 'Номер телефону').fill('067 123 45 67');
  await phone.getByRole('checkbox').click();
  await button(phone, 'Продовжити').click();
  await button(phone, 'Подати рапорт').click();
  await expect(text(phone, 'Очікує надсилання')).toBeVisible();
  await button(phone, 'Назад').click();
  await goOnline(phone);

  await desk.goto('/queue');
  await button(desk, /Коваленко/).click();
  await button(desk, 'Погодити').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Погодити' }).click();
  await expect(text(phone, 'Новий контракт очікує наказу')).toBeVisible();
  await expect(text(phone, `Контракт діє до ${dottedDate(contractEnd)}`)).toBeVisible();

  await button(desk, 'Внести наказ').click();
  await expect(field(desk, 'Завершення контракту')).toHaveValue(newEnd);
  await field(desk, 'Номер наказу').fill('№ 17-РС');
  await button(desk, 'Зберегти наказ').dblclick();
  const renewed = text(phone, `Контракт діє до ${dottedDate(newEnd)}`);
  await expect(renewed).toBeVisible();
  await expect(text(phone, STATUS_CHANGED.uk)).toBeVisible();
  await expect(text(phone, 'Новий контракт очікує наказу')).toBeHidden();

  await goOffline(phone);
  await phone.reload();
  await expect(renewed).toBeVisible();
  await button(phone, /Новий контракт/).click();
  await expect(text(phone, 'Наказ № 17-РС від 06.01.2027')).toBeVisible();
  await openTab(phone, 'Головна');
  await expect(text(phone, /Залишил/)).toBeHidden();

  const download = desk.waitForEvent('download');
  await button(desk, 'Завантажити PDF').click();
  const pdf = await extractText(new Uint8Array(await readFile(await (await download).path())));
  expect(pdf.text[0]).toContain(`Наказ № 17-РС від 06.01.2027: контракт з ${dottedDate(start)}`);
  expect(pdf.text[0].match(/Внесено наказ|Виправлено/g)).toEqual(['Внесено наказ']);
});

test('an order with unusual dates is confirmed first, can be mended, and counts as an overlap', async ({
  phone,
  desk,
  member,
  reviewer,
}) => {
  const { id, contract, registerNumber } = await decide(reviewer, await submit(member), 'approved');
  const start = plusDays(contract!.expectedStart, 10);
  await startReport(phone, /New contract/);
  await expect(text(phone, new RegExp(`${registerNumber}, awaiting its order`))).toBeVisible();

  await desk.goto(`/queue/${id}`);
  await button(desk, 'Record the order').click();
  await button(desk, 'Save the order').click();
  await expect(text(desk, /Give the order’s number/)).toBeVisible();
  await field(desk, 'Order number').fill('12/3');
  await field(desk, 'Contract starts').fill(start);
  await expect(field(desk, 'Contract ends')).toHaveValue(plusMonths(start, 24));
  await field(desk, 'Contract ends').fill(plusMonths(start, 12));
  await expect(text(desk, /The dates differ from the term: a contract of 24 months/)).toBeVisible();
  await expect(button(desk, 'Save the order')).toBeDisabled();
  await desk.getByRole('checkbox').click();
  await button(desk, 'Save the order').click();

  await button(desk, 'Correct the order').click();
  await field(desk, 'Contract ends').fill(plusMonths(start, 24));
  await button(desk, 'Save the order').click();
  await expect(trail(desk)).toContainText(/Order recorded.*Order corrected/s);
  expect(await reportsOf(member)).toMatchObject([{ order: { start, end: plusMonths(start, 24) } }]);
  await expect(text(phone, /already approved .*order No.\s12\/3/)).toBeVisible();
});
