export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A method and a path, where `:name` matches one segment: "GET /riders/:riderId". */
export type RoutePattern = `${HttpMethod} /${string}`;

export interface StandInRequest<Body = unknown> {
  method: string;
  path: string;
  params: Record<string, string>;
  query: URLSearchParams;
  headers: Record<string, string | string[] | undefined>;
  /** Parsed JSON, or the raw text of any other content type. */
  body: Body;
}

/** Returns the response body: JSON, a string for text, undefined for 204, or a StandInProblem. */
export type RouteHandler = (request: StandInRequest<never>) => unknown;

export type Routes = Partial<Record<RoutePattern, RouteHandler>>;

export class StandInProblem {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly members: Record<string, unknown> = {},
  ) {}
}

export const NOT_FOUND = new StandInProblem(404, 'not_found');

/** Returns the path parameters if `pattern` matches, and null otherwise. */
export function matchRoute(
  pattern: string,
  method: string,
  path: string,
): Record<string, string> | null {
  const expression = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = expression.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

export function createPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}
