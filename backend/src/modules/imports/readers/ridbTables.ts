/** Finds the tables of a Recreation.gov (RIDB) export, and reads those that describe its areas. */
import { basename } from 'node:path';
import { passOver } from '../files/listFiles';
import { columnKey, readTable, type Row } from '../files/table';
import { append } from '../lists';
import type { Report } from '../report';

/** The columns that each table must have. The first holds the key that its rows are found by. */
const TABLES = {
  RecAreas: ['RecAreaID', 'RecAreaName', 'RecAreaLatitude', 'RecAreaLongitude'],
  RecAreaAddresses: ['RecAreaID', 'AddressStateCode'],
  Organizations: ['OrgID'],
  OrgEntities: ['EntityID', 'EntityType', 'OrgID'],
  Activities: ['ActivityID', 'ActivityName'],
  EntityActivities: ['EntityID', 'EntityType', 'ActivityID'],
  Links: ['EntityID', 'EntityType', 'URL'],
  Events: ['EntityID', 'EntityType', 'EventName'],
};

type TableName = keyof typeof TABLES;

/** Facilities share these tables and reuse the areas' numbers. Events call an area an asset. */
const AREA_TYPES = ['recarea', 'asset'];

export interface RidbExport {
  areas: AsyncIterable<Row>;
  /** A table's rows by their key, or undefined when the table is not among the files. */
  load: (table: TableName) => Promise<Map<string, Row[]> | undefined>;
}

export function openRidbExport(files: string[], report: Report): RidbExport {
  const filesOf = new Map<TableName, string[]>();
  for (const file of files) {
    const stem = /^[a-z]*/.exec(basename(file).toLowerCase())?.[0];
    const table = (Object.keys(TABLES) as TableName[]).find(name => name.toLowerCase() === stem);
    if (table) append(filesOf, table, file);
    else passOver(file, 'not one of the RIDB tables that we use', report);
  }
  const needed: TableName[] = filesOf.has('EntityActivities')
    ? ['RecAreas', 'Activities']
    : ['RecAreas'];
  const absent = needed.find(table => !filesOf.has(table));
  if (absent) throw new Error(`The RIDB table ${absent}_API_v1.csv is not among the files.`);

  async function* rowsOf(table: TableName): AsyncGenerator<Row> {
    for (const file of filesOf.get(table) ?? []) yield* readTable(file, TABLES[table]);
  }

  return {
    areas: rowsOf('RecAreas'),
    async load(table) {
      if (!filesOf.has(table)) return undefined;
      const [key] = TABLES[table];
      const rows = new Map<string, Row[]>();
      for await (const row of rowsOf(table)) {
        const isOfArea =
          key !== 'EntityID' || AREA_TYPES.includes(columnKey(row.cell('EntityType')));
        if (isOfArea) append(rows, row.cell(key), row);
      }
      return rows;
    },
  };
}
