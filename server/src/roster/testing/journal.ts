import { fileURLToPath } from 'node:url';

/** A file as a unit keeps it. Everyone in them is invented. */
export const fieldFile = (name: string) => fileURLToPath(new URL(`field/${name}`, import.meta.url));

export const JOURNAL = {
  command: ['import', 'records', fieldFile('journal.xlsx')],
  sheet: ['--sheet', '1. ШПО'],
  key: ['--column', 'service_number=ІПН'],
  values: [
    'unit_code=А0001',
    'issuer=Міністерство оборони України',
    'document_status=valid',
  ].flatMap((value) => ['--value', value]),
};

export const IMPORT_JOURNAL = Object.values(JOURNAL).flat();
