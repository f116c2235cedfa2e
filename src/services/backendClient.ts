/** The four backend calls. No answer is believed until its body passes the contract's schema. */
import {
  errorSchema,
  feedbackReceiptSchema,
  placeNotFoundSchema,
  placeSchema,
  searchPageSchema,
  suggestionsSchema,
} from '@nearlands/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { BACKEND_TIMEOUT_MS } from '../config';
import type { Backend } from '../types/services';
import { BackendError } from './backendError';

type Answer = AxiosResponse<unknown>;

export function createBackendClient(baseURL: string): Backend {
  const http = axios.create({ baseURL, validateStatus: null });

  async function call(request: AxiosRequestConfig, signal?: AbortSignal): Promise<Answer> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    // On a phone, axios's own timeout can arrive as a network error.
    let timedOut = false;
    const timer = setTimeout(() => {
      timedOut = true;
      abort();
    }, BACKEND_TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      return await http.request({ ...request, signal: controller.signal });
    } catch {
      throw new BackendError(timedOut ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  return {
    async searchPlaces({ lat, lng, radiusMi, activities, mode, landTypes, offset }, signal) {
      const params = {
        lat,
        lng,
        radiusMi,
        activities: activities.join(',') || undefined,
        mode,
        landTypes: landTypes.join(',') || undefined,
        offset,
      };
      return bodyOf(await call({ url: '/places', params }, signal), searchPageSchema);
    },

    async getPlace(id, signal) {
      const answer = await call({ url: `/places/${encodeURIComponent(id)}` }, signal);
      const notListed =
        answer.status === 404 && placeNotFoundSchema.safeParse(answer.data).data?.placeId === id;
      return notListed ? null : bodyOf(answer, placeSchema, place => place.id === id);
    },

    async suggestLocations(text, signal) {
      const answer = await call({ url: '/geocode/suggest', params: { q: text } }, signal);
      return bodyOf(answer, suggestionsSchema);
    },

    async sendFeedback({ id, category, message, placeId }, signal) {
      const data = { id, category, message, placeId };
      const answer = await call({ method: 'POST', url: '/feedback', data }, signal);
      bodyOf(answer, feedbackReceiptSchema, receipt => receipt.id === id);
    },
  };
}

function bodyOf<Body>(
  answer: Answer,
  schema: ZodType<Body>,
  isExpected: (body: Body) => boolean = () => true,
): Body {
  const { status, data } = answer;
  if (status === 200) {
    const parsed = schema.safeParse(data);
    if (parsed.success && isExpected(parsed.data)) return parsed.data;
  }
  const isOurRefusal = status >= 400 && errorSchema.safeParse(data).success;
  throw new BackendError(isOurRefusal ? 'refused' : 'foreign', {
    status,
    retryAfterMs: retryAfterMs(answer),
  });
}

/** Retry-After holds seconds or a date; a date counts from the server's own clock. */
function retryAfterMs({ headers }: Answer): number | undefined {
  const value = String(headers['retry-after']);
  const serverNow = Date.parse(String(headers.date)) || Date.now();
  const wait = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - serverNow;
  return wait >= 0 ? wait : undefined;
}
