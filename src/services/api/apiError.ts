import { isAxiosError } from 'axios';

export interface FieldError {
  field: string;
  code: string;
}

/** An RFC 9457 problem document. Some codes add members, such as `candidates`. */
export interface ProblemDocument {
  code: string;
  detail?: string;
  errors?: FieldError[];
  [member: string]: unknown;
}

/** A failed request. `status` is 0 and `code` is "offline" when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: FieldError[];

  constructor(
    readonly status: number,
    readonly problem: ProblemDocument,
  ) {
    super(problem.detail ?? problem.code);
    this.name = 'ApiError';
    this.code = problem.code;
    this.fieldErrors = problem.errors ?? [];
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

function isProblemDocument(body: unknown): body is ProblemDocument {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** Converts an axios failure to an ApiError, and returns any other value unchanged. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError(0, { code: 'offline', detail: error.message });
  }
  const { status, data } = error.response;
  // A proxy in front of the server answers with its own page instead of a problem document.
  return new ApiError(
    status,
    isProblemDocument(data) ? data : { code: 'unexpected_response', detail: error.message },
  );
}
