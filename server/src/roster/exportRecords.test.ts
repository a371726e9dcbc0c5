import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { expect, test } from 'vitest';
import { serverPath } from '../paths';
import { startTestServer } from '../testing/testServer';
import { NEW_RECORD_HEADER, newRecord, openRegistry } from './testing/registry';

const registry = openRegistry();

const POSITIONS = ['=1+1', '+380', '-2+3', '@SUM(A1)', '\t=A1', '＝1', "''=1", 'Водій;=1', 'a,"b"'];

test('the export has the English headers, ISO dates and rank ids, by service number', async () => {
  await registry.change(NEW_RECORD_HEADER, newRecord('00000001'));
  expect((await registry.exported()).split('\n').slice(0, 3)).toEqual([
    'service_number,email,last_name,first_name,patronymic,birth_date,rank,position,unit_code,role,issuer,document_status,defender_id_number,defender_id_valid_until,contract_end',
    '00000001,n00000001@example.org,Новак,Іван,,2000-02-01,2,,А0001,member,,,,,',
    '00100001,member@example.org,Коваленко,Олександр,Миколайович,1994-03-15,3,Стрілець,А0001,member,Міністерство оборони України,valid,D-000001,2035-12-31,',
  ]);
});

test('no cell of it runs as a formula, and it imports again unchanged, here or anew', async () => {
  const rows = POSITIONS.map((cell, at) => `${newRecord(`5${at}`)},${stringify([[cell]])}`);
  await registry.change(`${NEW_RECORD_HEADER},position`, ...rows);
  expect((await registry.server.recordOf('n50@example.org')).position).toBe('=1+1');

  const exported = await registry.exported();
  const cells = [...parse(exported).flat(), ...exported.split(/[;\n]/)];
  expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
  expect(await registry.change(exported)).toContain('0 added, 0 changed');

  const fresh = await startTestServer({ seed: 'none' });
  try {
    await fresh.run('import', 'units', serverPath('assets/demo/units.csv'));
    await fresh.run('import', 'records', registry.folder.write('export.csv', exported));
    expect((await fresh.run('export', 'records')).stdout).toBe(exported);
  } finally {
    await fresh.close();
  }
});
