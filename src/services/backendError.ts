/** Why a call to the backend failed. */

/**
 * `unreachable`: no connection was made, or the caller gave up. `timeout`: 10 s of silence.
 * `foreign`: something else answered, such as a Wi-Fi login page. `refused`: our own 4xx or 5xx.
 */
export type BackendFault = 'unreachable' | 'timeout' | 'foreign' | 'refused';

export class BackendError extends Error {
  readonly fault: BackendFault;
  readonly status?: number;
  readonly retryAfterMs?: number;

  constructor(fault: BackendFault, answer: { status?: number; retryAfterMs?: number } = {}) {
    super(`The backend call failed: ${fault}`);
    this.name = 'BackendError';
    this.fault = fault;
    this.status = answer.status;
    this.retryAfterMs = answer.retryAfterMs;
  }
}
