/** Gives a record its id, and checks that its name and point are fit to publish. */
import { MAX_PLACE_ID_LENGTH } from '@nearlands/contract';
import { digest, type Identity } from '../records';
import type { Report } from '../report';
import { labelDeniesAccess } from './access';
import { locate, type StatedLocation } from './location';
import { isPlaceholder } from './names';
import { plainWords } from './text';

const MAX_NAME_LENGTH = 200;

export interface StatedIdentity extends Pick<Identity, 'name' | 'landType'>, StatedLocation {
  id: string;
  where: string;
}

/** `<source>-<key>`, with the key made safe for a URL. */
export function recordId(source: string, key: string): string {
  const id = [source, ...plainWords(key)].join('-');
  if (id.length <= MAX_PLACE_ID_LENGTH && /^[\w-]+$/.test(id)) return id;
  const suffix = `-${digest(id)}`;
  return id.replace(/[^\w-]/g, '').slice(0, MAX_PLACE_ID_LENGTH - suffix.length) + suffix;
}

/** Undefined when the record may not be published. The report then says why. */
export function checkIdentity(stated: StatedIdentity, report: Report): Identity | undefined {
  const { id, where, name, landType } = stated;
  const outcome = nameProblem(name) ?? locate(stated, landType);
  if (!('problem' in outcome)) return { name, landType, ...outcome };
  report.skipped.push({ where, id, name, reason: outcome.problem });
  return undefined;
}

function nameProblem(name: string): { problem: string } | undefined {
  if (!name) return { problem: 'no name' };
  if (name.length > MAX_NAME_LENGTH)
    return { problem: `a name over ${MAX_NAME_LENGTH} characters` };
  if (isPlaceholder(name)) return { problem: 'a placeholder name' };
  return labelDeniesAccess(name) ? { problem: 'no public access' } : undefined;
}
