import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { units } from '../records/tables';
import { openRegistry } from './testing/registry';

const registry = openRegistry();
const unit = async (code: string) =>
  (await registry.server.db.select().from(units).where(eq(units.code, code)))[0];

test('units are matched by code however it is typed, and an empty cell changes nothing', async () => {
  const before = await unit('А0001');
  const { stdout } = await registry.importLines('units', [
    'Код;Назва;Корпус',
    'в/ч A-0001;Перша бригада "Січ";',
    'а 0002;;16',
    '3027;Нова бригада;19',
  ]);
  expect(stdout).toContain('1 added, 1 changed, 1 unchanged');
  expect(await unit('А0001')).toEqual({ ...before, name: 'Перша бригада "Січ"' });
  expect(await unit('3027')).toMatchObject({ name: 'Нова бригада', corps: 19 });
});

test('bad units stop the import, unless they are skipped', async () => {
  const lines = ['code,name,corps', 'Т1,Добра,', 'Т2,Одна,', 'T-2,Інша,', 'Т3,,16', 'Т4,Ще,XVI'];
  const { code, stderr } = await registry.importLines('units', lines);
  expect(code).toBe(1);
  expect(stderr.match(/row \d, column \w+/g)).toEqual([
    'row 3, column code',
    'row 4, column code',
    'row 5, column name',
    'row 6, column corps',
  ]);
  expect(await unit('Т1')).toBeUndefined();

  await registry.importLines('units', lines, '--skip-bad-rows');
  expect([(await unit('Т1'))?.name, await unit('Т2')]).toEqual(['Добра', undefined]);
});

test('an unknown encoding is refused before anything is read', async () => {
  const { code, stderr } = await registry.importLines('units', [], '--encoding', 'ansi');
  expect([code, stderr]).toEqual([1, expect.stringContaining('windows-1251')]);
});
