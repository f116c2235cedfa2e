/** Gathers an RIDB area's websites and coming events. */
import type { Place } from '@nearlands/contract';
import type { Row } from '../files/table';

type Link = Place['links'][number];

const AREA_LINKS = { Reservations: 'RecAreaReservationURL', 'Area map': 'RecAreaMapURL' };
/** From the start of a day in UTC until it is over in every US time zone. */
const WHOLE_DAY_MS = 36 * 60 * 60 * 1000;

/** The earlier links of a kind stay when that kind's table is not among the files. */
export function linksOf(
  { cell }: Row,
  tables: Record<Link['kind'], Map<string, Row[]> | undefined>,
  earlier: Link[],
): Link[] {
  const fromTable = (kind: Link['kind'], read: (row: Row) => Link | []): Link[] =>
    tables[kind]
      ? (tables[kind].get(cell('RecAreaID')) ?? []).flatMap(read)
      : earlier.filter(link => link.kind === kind && !Object.hasOwn(AREA_LINKS, link.title));

  return [
    ...fromTable('website', row =>
      website(row.cell('Title') || row.cell('LinkType'), row.cell('URL')),
    ),
    ...Object.entries(AREA_LINKS).map(([title, column]) => website(title, cell(column))),
    ...fromTable('event', comingEvent),
  ];
}

function website(title: string, url: string): Link {
  return { title, url, kind: 'website' };
}

function comingEvent({ cell }: Row): Link | [] {
  const days = [cell('EventEndDate'), cell('EventStartDate')];
  if (!days.some(day => Date.parse(day) + WHOLE_DAY_MS > Date.now())) return [];
  const urls = [cell('EventURLAddress'), cell('SponsorURLAddress')];
  const url = urls.find(each => /^https:/i.test(each)) ?? urls.find(Boolean) ?? '';
  return { title: cell('EventName'), url, kind: 'event' };
}
